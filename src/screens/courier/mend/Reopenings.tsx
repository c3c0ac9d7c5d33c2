import { useAppSelector } from '../../../store/hooks';
import { selectReopened } from '../../../store/selectors/mending';
import { cashIn } from '../../../utils/domain/courier/cash';
import type { Reopened } from '../../../utils/domain/courier/journal';
import { REOPEN_REASONS } from '../../../utils/domain/model';
import { isAccepted, isQueued } from '../../../utils/domain/queue/action';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { useToday } from '../../shared/device';
import { reasonText } from '../reasonText';
import { Facts } from '../../shared/shipment/Facts';
import { outcomeText } from './outcomeText';

/** The outcomes that were reopened at a stop, the latest first. */
export function Reopenings({ id }: { id: string }) {
  const reopened = useAppSelector((state) => selectReopened(state, id));
  return [...reopened].reverse().map((one) => <Story key={one.outcome.id} {...one} />);
}

const lines = (...parts: Parameters<typeof joined>[0]) => joined(parts, '\n');

function Story({ outcome, reopening }: Reopened) {
  const t = useMessages();
  const today = useToday();
  const { story: words } = t.mend;
  const [event, { reason, note, cashHeld, occurredAt }] = [outcome.payload, reopening.payload];
  const known = REOPEN_REASONS.find((one) => one === reason);
  const sent = isAccepted(reopening) ? words.sent : isQueued(reopening) && t.pending.waiting;
  const recorded = `${outcomeText(t, outcome)}, ${t.time(event.occurredAt, today)}`;
  const cash = cashHeld ? words.held : words.notHeld;
  return (
    <Facts
      title={words.title}
      facts={[
        [words.withdrawn, lines(recorded, reasonText(t, event.reason), event.note)],
        [
          t.mend.reopened,
          lines(t.time(occurredAt, today), reopening.adopted ? words.elsewhere : sent),
        ],
        [words.why, lines(known ? t.mend.reason[known] : reason, note)],
        [words.cash, cashIn(event) > 0 ? cash : undefined],
      ]}
    />
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { Photo } from '../../../components/Photo';
import { locatePhoto } from '../../../store/commands/photos';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectHistory } from '../../../store/selectors/books';
import { selectReopened } from '../../../store/selectors/mending';
import { selectRecorded } from '../../../store/selectors/stopStory';
import { cashIn } from '../../../utils/domain/courier/cash';
import { endedReopened, type PastParcel } from '../../../utils/domain/courier/history';
import type { OutcomeAction } from '../../../utils/domain/queue/action';
import { isLater } from '../../../utils/domain/time';
import { useMessages } from '../../../utils/i18n';
import { useToday } from '../../shared/device';
import { Reopenings } from '../mend/Reopenings';
import { reasonText } from '../reasonText';
import { Facts } from '../../shared/shipment/Facts';

interface Props {
  id: string;
  isOpen: boolean;
}

/** What this courier recorded for a stop. For one that is open again, that is the last attempt. */
export function Recorded({ id, isOpen }: Props) {
  return (
    <>
      {isOpen && <Reopenings id={id} />}
      <Outcomes id={id} isOpen={isOpen} />
      {!isOpen && <Reopenings id={id} />}
    </>
  );
}

function Outcomes({ id, isOpen }: Props) {
  const { recorded: words, mend } = useMessages();
  const outcomes = useAppSelector((state) => selectRecorded(state, id), shallowEqual);
  const past = useAppSelector((state) => selectHistory(state).parcels.get(id)?.last);
  const hasReopenings = useAppSelector((state) => selectReopened(state, id).length > 0);
  const title = isOpen ? words.lastAttempt : words.title;

  const isPastLatest = outcomes.every(({ payload }) =>
    isLater(past?.occurredAt, payload.occurredAt),
  );
  if (past && isPastLatest) {
    if (!endedReopened(past)) return <Attempt title={title} attempt={past} />;
    // The journal tells of a reopening in full for as long as it has it.
    return !hasReopenings && <Attempt title={mend.story.title} attempt={past} />;
  }

  const titles: Partial<Record<OutcomeAction['state'], string>> = words.dropped;
  return outcomes.map(({ seq, state, payload, photoId, photoUrl }) => (
    <Attempt
      key={seq}
      title={titles[state] ?? title}
      attempt={{ ...payload, amount: cashIn(payload) }}
    >
      <KeptPhoto id={photoId} isUploaded={Boolean(photoUrl ?? payload.photoUrl)} />
    </Attempt>
  ));
}

interface AttemptProps {
  title: string;
  attempt: Pick<PastParcel, 'outcome' | 'occurredAt' | 'reason' | 'note' | 'amount'>;
  children?: ReactNode;
}

function Attempt({ title, attempt, children }: AttemptProps) {
  const t = useMessages();
  const today = useToday();
  const { outcome, occurredAt, reason, note, amount } = attempt;
  return (
    <Facts
      title={title}
      facts={[
        [t.recorded.outcome, `${t.status[outcome]}, ${t.time(occurredAt, today)}`],
        [t.recorded.reason, reasonText(t, reason)],
        [t.recorded.amount, amount > 0 ? t.money(amount) : undefined],
        [t.recorded.note, note],
      ]}
    >
      {children}
    </Facts>
  );
}

function KeptPhoto({ id, isUploaded }: { id: string | undefined; isUploaded: boolean }) {
  const dispatch = useAppDispatch();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (id) void dispatch(locatePhoto(id)).then(setUri);
  }, [dispatch, id]);
  return (uri !== null || isUploaded) && <Photo uri={uri} />;
}

import type { Platform } from '../../../server/platform/state';
import type { Wiretap, Write } from '../world/network';
import { checkArrival } from './checkArrival';
import { describe, isPending, topicOf, type Entry } from './entry';
import type { Ledger } from './ledger';
import { insist } from './violation';
import { checkRole, Payloads } from './wireRules';

const isUpload = ({ path }: Write) => path === '/media';

/** Checks every write as it leaves the phone, and again when the platform applies it. */
export class WireAudit implements Wiretap {
  readonly requested = checkRole;

  private readonly payloads = new Payloads();
  private readonly uploaded = new Set<string>();
  private arrivals = 0;

  constructor(
    private readonly ledgers: readonly Ledger[],
    private readonly platform: Platform,
  ) {}

  sent(write: Write) {
    const { sender } = write;
    const isFirst = this.payloads.enter(write);
    const { ledger, entry } = this.identify(write);
    insist(
      ledger.courier === sender,
      () => `${ledger.courier}'s ${describe(entry)} was sent with ${sender}'s token`,
    );
    if (!isUpload(write) && isFirst) checkOrder(ledger, entry);
  }

  applied(write: Write) {
    if (isUpload(write)) {
      insist(!this.uploaded.has(write.content), () => `${write.content} was stored twice`);
      this.uploaded.add(write.content);
      return;
    }
    const { ledger, entry } = this.identify(write);
    entry.applied = ++this.arrivals;
    checkArrival(ledger, entry, this.platform);
  }

  refused(write: Write) {
    if (!isUpload(write)) this.identify(write).entry.refusedByPlatform = true;
  }

  private identify(write: Write) {
    const [found] = this.ledgers.flatMap((ledger) => {
      const entry = isUpload(write)
        ? ledger.entries.find(({ photos }) => photos.includes(write.content))
        : ledger.find(write.key);
      return entry ? [{ ledger, entry }] : [];
    });
    insist(
      found,
      () => `${write.method} ${write.path} has the key ${write.key} of no saved action`,
    );
    return found;
  }
}

/** Only a topic that was flagged may be overtaken, and never by what depends on it. */
function checkOrder({ entries }: Ledger, entry: Entry) {
  const troubled = new Set(entries.filter(({ wasFlagged }) => wasFlagged).map(topicOf));
  const dependsOn = (other: Entry) =>
    other.kind === 'opening'
      ? other.dayId === entry.dayId
      : other.place < entry.place &&
        other.kind !== 'settlement' &&
        topicOf(other) === topicOf(entry);
  const isNextInLine = (other: Entry) => other.place < entry.place && !troubled.has(topicOf(other));

  for (const other of entries.filter((one) => one !== entry && isPending(one))) {
    insist(
      !dependsOn(other) && !isNextInLine(other),
      () => `${describe(entry)} was sent before ${describe(other)}`,
    );
  }
}

import type { Platform } from '../../../server/platform/state';
import type { Faults } from '../world/faults';
import type { Wiretap, Write } from '../world/gateway';
import type { Mishaps } from '../world/mishaps';
import { SECOND, type World } from '../world/world';
import { checkArrival } from './checkArrival';
import { describe, isApplied, topicOf, type Entry } from './entry';
import type { Ledger } from './ledger';
import { stopIfOvertaken, stopIfUnknowable } from './unknowable';
import { insist } from './violation';
import { checkRole, Payloads } from './wireRules';

const TRIES_BEFORE_FLAG = 5;
const UPLOAD_HOLDS_QUEUE = 15 * SECOND;

/** What a restored platform issues anew: the address of a photo, and its own id of a day. */
const REISSUED = /,?"(photoUrl|receiptUrl|workDayId)":"[^"]*"/g;

const isUpload = ({ path }: Write) => path === '/media';
const hasPhoto = ({ photos }: Entry) => photos.some(Boolean);

/** Checks every write as it leaves a phone, and again when the platform applies it. */
export class WireAudit implements Wiretap {
  readonly requested = checkRole;

  private readonly payloads = new Payloads();
  private readonly payloadsOverRestore = new Payloads();

  constructor(
    private readonly world: World,
    private readonly faults: Faults,
    private readonly ledgers: readonly Ledger[],
    private readonly platform: Platform,
    private readonly mishaps: Mishaps,
  ) {}

  sent(write: Write) {
    const { ledger, entry, sharers } = this.identify(write);
    insist(!entry.awaitsUndo(), () => `${describe(entry)} was sent while it could be undone`);
    insist(
      entry.kind !== 'reopening' || this.platform.mode === 'full',
      () => `${describe(entry)} was sent to a platform that does not offer it`,
    );
    insist(
      ledger.courier === write.sender,
      () => `${ledger.courier}'s ${describe(entry)} was sent with ${write.sender}'s token`,
    );
    if (!this.mishaps.lost) this.payloads.enter(write);
    this.payloadsOverRestore.enter({ ...write, content: write.content.replace(REISSUED, '') });
    for (const one of sharers) {
      one.tries += 1;
      one.touchedAt = this.world.now;
    }
    if (isUpload(write) || entry.wasSent) return;
    entry.wasSent = true;
    if (entry.kind !== 'opening') this.checkOrder(ledger, entry);
  }

  applied(write: Write) {
    if (isUpload(write)) return;
    const { ledger, entry } = this.identify(write);
    // A late copy of an outcome that was refused and then reopened is answered as a repeat.
    if (this.platform.reopened.has(entry.id)) return;
    entry.appliedAt = entry.touchedAt = this.world.now;
    stopIfOvertaken(ledger, entry);
    stopIfUnknowable(ledger, entry, write, this.platform);
    if (entry.kind === 'settlement') ledger.handOver(entry);
    checkArrival(ledger, entry, this.platform);
  }

  refused(write: Write, status: number) {
    for (const entry of this.identify(write).sharers) {
      entry.refusals.add(status);
      entry.touchedAt = this.world.now;
    }
  }

  /** A photo goes up for all the outcomes that share it. */
  private identify(write: Write) {
    const isFor = ({ id, photos }: Entry) =>
      isUpload(write) ? photos.includes(write.content) : id === write.key;
    const [found] = this.ledgers.flatMap((ledger) => {
      const undone = ledger.undone.find(isFor);
      insist(!undone, () => `${undone && describe(undone)} was undone, and sent all the same`);
      const entries = ledger.entries.filter(isFor);
      const entry = entries.at(-1);
      return entry ? { ledger, entry, sharers: entry.kind === 'outcome' ? entries : [entry] } : [];
    });
    insist(
      found,
      () => `${write.method} ${write.path} has the key ${write.key} of no saved action`,
    );
    return found;
  }

  /** Only a topic in trouble may be overtaken, and never by what depends on it. */
  private checkOrder({ entries }: Ledger, entry: Entry) {
    const own = entries.filter(({ phone }) => phone === entry.phone);
    // Photos go up one at a time, so all of them wait for one that is slow.
    const awaitsUpload = ({ savedAt }: Entry) =>
      own
        .filter(hasPhoto)
        .some(
          (one) =>
            (isApplied(one) ? one.touchedAt : this.world.now) >=
            Math.max(savedAt, one.savedAt + UPLOAD_HOLDS_QUEUE),
        );
    const isInTrouble = (one: Entry) =>
      one.tries >= TRIES_BEFORE_FLAG ||
      one.refusals.size > 0 ||
      one.photos.some(
        (photo) =>
          photo &&
          (this.faults.lostPhotos.has(photo) ||
            awaitsUpload(one) ||
            !this.mishaps.isSteadySince(0)),
      );
    // After a mishap, a topic may also wait behind work, or a photo, that is being sent again.
    const mayBeResent = ({ appliedAt }: Entry) =>
      appliedAt !== undefined && !this.mishaps.isSteadySince(appliedAt);
    const troubled = new Set(
      [...own.filter(isInTrouble), ...entries.filter(mayBeResent)].map(topicOf),
    );
    const mustPrecede = (other: Entry) =>
      other.kind === 'opening'
        ? other.day === entry.day
        : other.place < entry.place &&
          (topicOf(other) === topicOf(entry) || !troubled.has(topicOf(other)));

    for (const other of own) {
      const isPending = other !== entry && !isApplied(other) && !other.givenUp;
      insist(
        !isPending || !mustPrecede(other),
        () => `${describe(entry)} was sent before ${describe(other)}`,
      );
    }
  }
}

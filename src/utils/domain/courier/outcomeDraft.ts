import type { Cents, FailureReason, Outcome, Parcel, Shipment } from '../model.ts';
import { parseMoney, type MoneyProblem } from '../money.ts';
import { isNoteTooLong } from '../note.ts';
import { expectedAmount, isFarFromDue, type EarlierPayment } from './amountDue.ts';
import { needsChange } from './banknotes.ts';
import {
  checkOutcome,
  takesItemBack,
  type OutcomeProblems,
  type OutcomeReport,
} from './outcome.ts';
import { takenByLine } from './takenBy.ts';

/** All that the outcome sheet needs to know of a shipment. */
export type SheetParcel = Parcel & Pick<Shipment, 'handOverNote' | 'takeBackNote' | 'contentsNote'>;

/** One parcel's part of the outcome sheet. */
export interface ParcelDraft {
  shipmentId: string;
  /** As it was when it came onto the sheet. */
  opened: SheetParcel;
  earlier: EarlierPayment;
  /** The amount due at the moment when `amount` was prefilled, typed or chosen. */
  knownCod: Cents;
  /** Added to this parcel's note, to say why a delivery omits cash that is on record. */
  remark: string;
  isTicked: boolean;
  /** Null if nothing was due. */
  amount: string | null;
  takenBack: boolean;
}

/** The outcome sheet as typed, in plain JSON. Only a delivery has more than one parcel. */
export interface OutcomeDraft {
  outcome: Outcome;
  parcels: ParcelDraft[];
  reason: FailureReason | null;
  /** The cash that the recipient holds out. It serves to show the change, and is never recorded. */
  paidWith: Cents | null;
  /** Null until the courier asks for the field. */
  takenBy: string | null;
  note: string;
  photoId: string | null;
}

/** A parcel's draft beside the parcel as it is now, which the office may have changed. */
export type SheetLine = ParcelDraft & { parcel: SheetParcel };

export interface LineProblems extends Omit<OutcomeProblems, 'codCollected' | 'note'> {
  codCollected?: OutcomeProblems['codCollected'] | MoneyProblem | 'outdated';
  note?: OutcomeProblems['note'] | 'tooLongWithName' | 'tooLongWithRemark';
}

/** Cash that the courier took stays in the draft, also if the office has since cancelled it. */
export const takesCash = ({ amount, parcel }: SheetLine) => amount !== null || parcel.codAmount > 0;

/** The office changed the amount due after the courier's was entered. */
export const isOutdated = ({ knownCod, parcel }: SheetLine) => knownCod !== parcel.codAmount;

export const dueOn = ({ parcel, earlier }: SheetLine) => expectedAmount(parcel.codAmount, earlier);

function readAmount(line: SheetLine) {
  if (isOutdated(line)) return { problem: 'outdated' as const };
  return takesCash(line) ? parseMoney(line.amount ?? '') : { cents: 0 };
}

/** What a delivery would state. Undefined while that is unreadable or outdated. */
export function amountOn(line: SheetLine): Cents | undefined {
  const amount = readAmount(line);
  return 'cents' in amount ? amount.cents : undefined;
}

export const isAmountFar = (line: SheetLine) =>
  [line.parcel, line.opened].every(({ codAmount }) =>
    isFarFromDue(amountOn(line) ?? 0, codAmount, line.earlier),
  );

/** The cash of a delivery of these parcels. Undefined while any of their amounts is. */
export function cashOn(lines: readonly SheetLine[]) {
  const cash = { total: 0, toTake: 0, overDue: 0 };
  for (const line of lines) {
    const amount = amountOn(line);
    if (amount === undefined) return undefined;
    const inHand = line.earlier.paid - line.earlier.onRecord;
    cash.total += amount;
    cash.toTake += Math.max(0, amount - inHand);
    cash.overDue += Math.max(0, amount - dueOn(line));
  }
  return cash;
}

/**
 * The amount typed for this parcel, if it looks like the recipient's payment for all the ticked
 * parcels together.
 */
export function paymentTypedIn(line: SheetLine, ticked: readonly SheetLine[]): Cents | undefined {
  const [typed, cash] = [amountOn(line) ?? 0, cashOn(ticked)];
  const overDue = typed - dueOn(line);
  return cash && overDue > 0 && needsChange(typed, cash.toTake - overDue) ? typed : undefined;
}

interface Reading {
  report: OutcomeReport;
  problems: LineProblems;
}

function readUndelivered(
  { outcome, reason, note, photoId }: OutcomeDraft,
  parcel: Parcel,
): Reading {
  const report = {
    outcome,
    reason: (outcome === 'failed' && reason) || undefined,
    note: note.trim() || undefined,
  };
  return { report, problems: checkOutcome(report, parcel, photoId !== null) };
}

function readDelivery(draft: OutcomeDraft, line: SheetLine, takenByCaption: string): Reading {
  const { parcel, remark, takenBack } = line;
  const amount = readAmount(line);
  // The remark explains the amount that is due, and no other.
  const codAmount = remark ? dueOn(line) : parcel.codAmount;
  // An unreadable amount is its own problem, and asks for no note on top.
  const cents = 'cents' in amount ? amount.cents : codAmount;
  const typed: OutcomeReport = {
    outcome: 'delivered',
    note: draft.note.trim(),
    codCollected: takesCash(line) ? cents : undefined,
    paidBefore: line.earlier.onRecord || undefined,
    exchangeTakenBack: takesItemBack(parcel) ? takenBack : undefined,
  };
  // Only the courier's own note is checked, since "Taken by" does not explain a different amount.
  const problems: LineProblems = checkOutcome(typed, { ...parcel, codAmount }, false);
  if ('problem' in amount) problems.codCollected = amount.problem;
  if (typed.exchangeTakenBack === false) problems.exchangeTakenBack = 'required';

  const name = takenByLine(takenByCaption, draft.takenBy ?? '');
  const note = [name, typed.note, remark].filter(Boolean).join('\n');
  if (isNoteTooLong(note)) problems.note ??= name ? 'tooLongWithName' : 'tooLongWithRemark';
  return { report: { ...typed, note: note || undefined }, problems };
}

/** One parcel's report. It may be saved only if there are no problems. */
export const readLine = (draft: OutcomeDraft, line: SheetLine, takenByCaption: string): Reading =>
  draft.outcome === 'delivered'
    ? readDelivery(draft, line, takenByCaption)
    : readUndelivered(draft, line.parcel);

const entriesIn = ({ parcels, reason, takenBy, note, photoId }: OutcomeDraft) =>
  JSON.stringify([
    parcels.map(({ isTicked, amount, takenBack }) => [isTicked, amount, takenBack]),
    [reason, takenBy ?? '', note, photoId],
  ]);

/** Whether closing the sheet would lose something that Save would record. */
export const isTouched = (draft: OutcomeDraft, opened: OutcomeDraft) =>
  entriesIn(draft) !== entriesIn(opened);

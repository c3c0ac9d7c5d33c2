import { squeeze } from '../script.ts';
import { normaliseTrackingNumber, shapeOf } from '../tracking.ts';
import { isProductCode, isSameNumber, NUMBER_SOURCES, type LabelNumbers } from './labelNumbers.ts';
import type { ShipmentDraft } from './shipmentForm.ts';

// How typing and photos of labels add up to one form, which never holds parts of two parcels.

type Texts = Partial<ShipmentDraft>;

export interface Label extends LabelNumbers {
  /** All but the number. */
  fields: Texts;
  /** The number that the operator chose for this label, having seen what it says. */
  settledAs?: string;
}

interface Contents {
  /** Includes the number that the form was opened with. */
  typed: Texts;
  label?: Label;
}

export interface ShipmentEntry extends Contents {
  /** What the form held before another parcel's label replaced it. */
  replaced?: Contents;
}

const RECIPIENT = ['recipientName', 'recipientPhone', 'address'] as const;

const fieldCount = (label: Label | undefined) => Object.keys(label?.fields ?? {}).length;
export const hasFields = (label: Label | undefined) => fieldCount(label) > 0;
const bears = ({ numbers }: Label, number: string) =>
  numbers.some((one) => isSameNumber(one, number));
const trustIn = ({ source, numbers }: Label) =>
  numbers.length > 0 ? NUMBER_SOURCES.indexOf(source) : -1;

/** For each of name, phone and address that both have, whether it is the same. */
const agreements = (one: Texts, other: Texts) =>
  RECIPIENT.filter((name) => one[name] && other[name]).map(
    (name) => squeeze(one[name] ?? '') === squeeze(other[name] ?? ''),
  );

/** Whether a new photo shows the form's parcel. Undefined if there is too little to compare. */
function isSameParcel({ typed, label }: Contents, read: Label): boolean | undefined {
  if (label && label.source !== 'doubt' && read.source !== 'doubt') {
    return read.numbers.some((number) => bears(label, number));
  }
  const withEarlier = agreements(label?.fields ?? {}, read.fields);
  if (withEarlier.length > 0) return withEarlier.includes(true);
  // One typed field that differs is a correction. All three are somebody else.
  const differing = agreements(typed, read.fields).filter((agrees) => !agrees);
  return differing.length === RECIPIENT.length ? false : undefined;
}

const merged = (earlier: Label, later: Label): Label => ({
  ...(trustIn(later) > trustIn(earlier) ? later : earlier),
  fields: { ...earlier.fields, ...later.fields },
});

/**
 * Of two photos that may show different parcels, keeps the one with more fields. If only the other
 * has a number, that is offered as a choice.
 */
function fullerOf(earlier: Label, later: Label): Label {
  const [fuller, poorer] =
    fieldCount(later) > fieldCount(earlier) ? [later, earlier] : [earlier, later];
  return fuller.numbers.length > 0
    ? fuller
    : { ...fuller, numbers: poorer.numbers, source: 'doubt' };
}

function contradicts(label: Label, given = ''): boolean {
  const number = normaliseTrackingNumber(given);
  // A product's code on the box says nothing against a number of another kind.
  const comparable = label.numbers.some((one) => !isProductCode(one) || isProductCode(number));
  return number !== '' && number !== label.settledAs && comparable && !bears(label, given);
}

/**
 * Takes in a photo's reading. Another parcel's label starts the form afresh, and only a typed
 * number stays.
 */
export function withLabel(entry: ShipmentEntry, read: Label): ShipmentEntry {
  const { typed, label: earlier } = entry;
  if (!hasFields(read) && read.numbers.length === 0) return entry;

  const isSame = isSameParcel(entry, read);
  if (earlier && isSame) return { ...entry, label: merged(earlier, read) };
  if (isSame === false || contradicts(read, typed.trackingNumber)) {
    const kept = typed.trackingNumber ? { trackingNumber: typed.trackingNumber } : {};
    return { typed: kept, label: read, replaced: { typed, label: earlier } };
  }
  return { ...entry, label: earlier ? fullerOf(earlier, read) : read };
}

/** Whether another parcel's label replaced anything that is worth getting back. */
export const hasLostFields = ({ replaced }: ShipmentEntry) =>
  replaced !== undefined &&
  (hasFields(replaced.label) ||
    Object.entries(replaced.typed).some(([name, text]) => name !== 'trackingNumber' && text));

/** The label was not this parcel's, so neither is anything that was typed from it. */
export const withoutLabel = ({ typed, replaced }: ShipmentEntry): ShipmentEntry => ({
  typed: { ...replaced?.typed, trackingNumber: typed.trackingNumber ?? '' },
  label: replaced?.label,
});

/** The operator's word that the label's fields belong under this number, or under none. */
export const settledAs = (entry: ShipmentEntry, trackingNumber: string): ShipmentEntry => ({
  ...entry,
  typed: { ...entry.typed, trackingNumber },
  label: entry.label && { ...entry.label, settledAs: normaliseTrackingNumber(trackingNumber) },
});

/** What the operator typed outranks the label, also when the reading ends later. */
export function textsOf({ typed, label }: ShipmentEntry): Texts {
  const [number] = label && label.source !== 'doubt' ? label.numbers : [];
  return { ...label?.fields, ...(number && { trackingNumber: number }), ...typed };
}

/** `differs`: the label has another number than the form. `which`: it is unclear which it has. */
export type NumberQuestion = 'differs' | 'which';

/** What the operator has to settle before Save. */
export function numberQuestion({ typed, label }: ShipmentEntry): NumberQuestion | undefined {
  if (!label || label.numbers.length === 0) return undefined;
  const given = typed.trackingNumber;
  if (given === undefined) return label.source === 'doubt' ? 'which' : undefined;
  if (contradicts(label, given)) return 'differs';

  // Two numbers of one shape are two parcels in the picture, and the text may be either's.
  const number = normaliseTrackingNumber(given);
  const hasRival = label.numbers
    .map(normaliseTrackingNumber)
    .some((other) => other !== number && shapeOf(other) === shapeOf(number));
  return hasRival && number !== label.settledAs ? 'which' : undefined;
}

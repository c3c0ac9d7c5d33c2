import type { Cents, ShipmentDetails } from '../model.ts';
import { parseMoney, type MoneyProblem } from '../money.ts';
import { normalisePhone } from '../phone.ts';
import { findPlace } from '../places.ts';
import { normaliseTrackingNumber, NUMBER_LIMIT } from '../tracking.ts';

export const LINE_LIMIT = 200;

/** The form of a new shipment, as typed. */
export type ShipmentDraft = Record<keyof ShipmentDetails, string>;

export interface ShipmentProblems {
  recipientName?: 'required' | 'tooLong';
  recipientPhone?: 'required' | 'invalid';
  address?: 'required' | 'tooLong';
  city?: 'required' | 'unknown';
  codAmount?: MoneyProblem;
  senderName?: 'tooLong';
  trackingNumber?: 'tooLong';
}

export const EMPTY_DRAFT: ShipmentDraft = {
  recipientName: '',
  recipientPhone: '',
  address: '',
  city: '',
  codAmount: '',
  senderName: '',
  trackingNumber: '',
};

/** Pasted text brings line breaks and invisible marks along. */
const oneLine = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const tooLong = (line: string) => ([...line].length > LINE_LIMIT ? 'tooLong' : undefined);

/** A blank amount means that there is nothing to collect. */
const readCod = (text: string): { cents: Cents } | { problem: MoneyProblem } => {
  const amount = parseMoney(text);
  return 'problem' in amount && amount.problem === 'blank' ? { cents: 0 } : amount;
};

/** The rules of a new shipment, for the form and for the platform alike. */
export function readShipmentDraft(
  draft: ShipmentDraft,
): { details: ShipmentDetails } | { problems: ShipmentProblems } {
  const recipientName = oneLine(draft.recipientName);
  const address = oneLine(draft.address);
  const senderName = oneLine(draft.senderName);
  const recipientPhone = normalisePhone(draft.recipientPhone);
  const city = findPlace(draft.city);
  const cod = readCod(draft.codAmount);
  const trackingNumber = normaliseTrackingNumber(draft.trackingNumber);

  const problems: ShipmentProblems = {
    recipientName: recipientName ? tooLong(recipientName) : 'required',
    recipientPhone: recipientPhone
      ? undefined
      : draft.recipientPhone.trim()
        ? 'invalid'
        : 'required',
    address: address ? tooLong(address) : 'required',
    city: city ? undefined : draft.city.trim() ? 'unknown' : 'required',
    codAmount: 'problem' in cod ? cod.problem : undefined,
    senderName: tooLong(senderName),
    trackingNumber: trackingNumber.length > NUMBER_LIMIT ? 'tooLong' : undefined,
  };
  if (!recipientPhone || !city || 'problem' in cod || Object.values(problems).some(Boolean)) {
    return { problems };
  }
  return {
    details: {
      recipientName,
      recipientPhone,
      address,
      city,
      codAmount: cod.cents,
      senderName: senderName || undefined,
      trackingNumber: trackingNumber || undefined,
    },
  };
}

import type { Cents, ShipmentDetails } from '../model.ts';
import { parseMoney, type MoneyProblem } from '../money.ts';
import { readCity, type CityProblem } from '../places.ts';
import { fold } from '../script.ts';
import { normaliseTrackingNumber, NUMBER_LIMIT } from '../tracking.ts';
import { readPhoneField } from './phoneField.ts';

export const LINE_LIMIT = 200;

/** The form of a new shipment, as typed. */
export type ShipmentDraft = Record<keyof ShipmentDetails, string>;

export interface ShipmentProblems {
  recipientName?: 'required' | 'tooLong';
  recipientPhone?: 'required' | 'invalid' | 'tooLong';
  address?: 'required' | 'tooLong';
  city?: 'required' | CityProblem;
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

/** The town, and the address with whatever else the city field holds. `moved` is what it gained. */
export function readDestination(draft: Pick<ShipmentDraft, 'address' | 'city'>) {
  const street = oneLine(draft.address);
  const place = readCity(oneLine(draft.city));
  const rest = 'rest' in place ? place.rest : '';
  const moved = ` ${fold(street)} `.includes(` ${fold(rest)} `) ? '' : rest;
  return { place, moved, address: street && moved ? `${street}, ${moved}` : street };
}

/** The rules of a new shipment, for the form and for the platform alike. */
export function readShipmentDraft(
  draft: ShipmentDraft,
): { details: ShipmentDetails } | { problems: ShipmentProblems } {
  const recipientName = oneLine(draft.recipientName);
  const { place, address } = readDestination(draft);
  const senderName = oneLine(draft.senderName);
  const phoneLine = oneLine(draft.recipientPhone);
  const recipientPhone = readPhoneField(phoneLine);
  const cod = readCod(draft.codAmount);
  const trackingNumber = normaliseTrackingNumber(draft.trackingNumber);

  const problems: ShipmentProblems = {
    recipientName: recipientName ? tooLong(recipientName) : 'required',
    recipientPhone: recipientPhone ? tooLong(recipientPhone) : phoneLine ? 'invalid' : 'required',
    address: address ? tooLong(address) : 'required',
    city: 'city' in place ? undefined : draft.city.trim() ? place.problem : 'required',
    codAmount: 'problem' in cod ? cod.problem : undefined,
    senderName: tooLong(senderName),
    trackingNumber: trackingNumber.length > NUMBER_LIMIT ? 'tooLong' : undefined,
  };
  if (
    !recipientPhone ||
    'problem' in place ||
    'problem' in cod ||
    Object.values(problems).some(Boolean)
  ) {
    return { problems };
  }
  return {
    details: {
      recipientName,
      recipientPhone,
      address,
      city: place.city,
      codAmount: cod.cents,
      senderName: senderName || undefined,
      trackingNumber: trackingNumber || undefined,
    },
  };
}

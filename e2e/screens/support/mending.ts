import { act } from '@testing-library/react-native';
import { open } from './courier';
import { control, tap } from './user';
import { phone } from './world';

export const MARKO = 'Marko Petrović';
export const ANA = 'Ana Đurović';

export async function openReopenSheet(recipient: string) {
  await open(recipient);
  await tap('Reopen');
}

/** From the route to the card, open again. `cash` picks the answer about a delivery's cash. */
export async function reopen(recipient: string, reason: string, cash?: RegExp) {
  await openReopenSheet(recipient);
  await tap(reason, 'radio');
  if (cash) await tap(cash, 'radio');
  await tap('Reopen the parcel');
  await control('Delivered');
}

export const readAgain = () => act(() => phone.returnToForeground());

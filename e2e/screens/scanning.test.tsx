import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { hardware } from '../support/native/camera';
import {
  expectScansSent,
  film,
  frames,
  openReceive,
  scan,
  seesCounts,
  shows,
  statusOf,
  typeNumber,
} from './support/operator';
import { control, field, hears, sees, signIn, tap } from './support/user';
import { office, phone } from './support/world';

const A = 'RB100000041ME';
const B = 'RB100000042ME';

const ONE_BUZZ = [80];
const TWO_SHORT = [80, 120, 80];
const THREE_LONG = [300, 120, 300, 120, 300];

async function colourBehind(verdict: string) {
  let view = await field(verdict);
  const colour = () => StyleSheet.flatten(view.props.style)?.backgroundColor;
  while (!colour() && view.parent) view = view.parent;
  return colour();
}

test('accepted, repeated and unknown codes each look and vibrate differently', async () => {
  await openReceive();
  await scan(A);
  const accepted = await colourBehind(`Accepted, ${A}`);
  await scan(A);
  const repeated = await colourBehind(`Already scanned, ${A}`);
  expect(phone.vibrations).toEqual([ONE_BUZZ, TWO_SHORT]);

  await scan('XX999');
  const unknown = await colourBehind('Unknown code, XX999');
  expect(phone.vibrations.at(-1)).toEqual(THREE_LONG);
  expect(new Set([accepted, repeated, unknown]).size).toBe(3);
});

test('the same code in 30 frames, then A, B, A, is one receive each', async () => {
  await openReceive();
  await film(frames(30, A));
  await seesCounts('All 1', 'Received 1', 'Pending 0', 'Flagged 0');
  await film(frames(4, A), frames(4, B), frames(4, A));
  await hears(`Already scanned, ${A}`);
  await seesCounts('All 2', 'Received 2', 'Pending 0', 'Flagged 0');
  expectScansSent(A, B);
  expect(phone.vibrations).toEqual([ONE_BUZZ, ONE_BUZZ, TWO_SHORT]);
});

test('one misread frame among good ones is no scan, even when it names a real parcel', async () => {
  await openReceive();
  await film(frames(1, 'RB1000000'), frames(6, A), frames(1, 'RB100000043ME'), frames(6, A));
  await scan(B);
  await seesCounts('All 2', 'Received 2', 'Pending 0', 'Flagged 0');
  expectScansSent(A, B);
  expect(statusOf('RB100000043ME')).toBe('created');
});

test('a label with two barcodes is one parcel: the known code, else the one nearest the centre', async () => {
  await openReceive();
  await scan('81000017', A);
  await film(frames(6, '81000017'), frames(6, A, '81000017'));
  await scan('RB100000046ME', '84210003');
  await film(frames(20, '84210003', 'RB100000046ME'));
  await scan(B);
  await seesCounts('All 3', 'Received 3', 'Pending 0', 'Flagged 0');
  expectScansSent(A, 'RB100000046ME', B);
});

test('a number is the same when typed with spaces and hyphens, or scanned with a GS1 prefix', async () => {
  await openReceive();
  await tap('Add');
  await sees('Type the number from the label.');
  await typeNumber(' rb 100-000-041 me ');
  await hears(`Accepted, ${A}`);
  expect(await field('Enter number')).toHaveDisplayValue('');
  await scan(`]C1${A}`);
  await hears(`Already scanned, ${A}`);
  await scan(']C100009999991306917902');
  await shows('Flagged 1', ['00009999991306917902, Unknown']);
  expectScansSent(A, '00009999991306917902');
});

test('a code too long to be a number is refused aloud, and never sent', async () => {
  await openReceive();
  await scan('7'.repeat(101));
  await sees('Not a number: over 100 characters');
  expect(phone.vibrations).toEqual([THREE_LONG]);
  await scan(A);
  await seesCounts('All 1', 'Received 1', 'Pending 0', 'Flagged 0');
  expectScansSent(A);
});

test('a full disk sounds the alarm, keeps a typed number, and takes the parcel afterwards', async () => {
  await openReceive();
  phone.diskFull = true;
  await scan(A);
  await hears(`Not saved. Scan it again., ${A}`);
  await sees("The phone's storage is full or failing. Free some space.");
  await typeNumber(B);
  await screen.findByDisplayValue(B);
  expect(phone.vibrations).toEqual([THREE_LONG, THREE_LONG]);
  await seesCounts('All 0', 'Received 0', 'Pending 0', 'Flagged 0');

  phone.diskFull = false;
  await scan(A);
  await tap('Add');
  await seesCounts('All 2', 'Received 2', 'Pending 0', 'Flagged 0');
  expectScansSent(A, B);
});

test('with the camera denied, typed numbers are received', async () => {
  hardware.permission = 'denied';
  await openReceive();
  await sees('The camera is turned off for this app. Type the number from the label instead.');
  await control('Open settings');
  await typeNumber(A);
  await hears(`Accepted, ${A}`);
  await control('Received 1', 'radio');
  expect(statusOf(A)).toBe('in_warehouse');
});

test('an expired session stops the camera, and the same operator carries on', async () => {
  await openReceive();
  await office.do('expire-tokens');
  await scan(A);
  await sees(/^Your session has expired/);
  await waitFor(() => expect(hardware.running).toBe(false));

  await signIn('operator@example.com');
  await scan(B);
  await seesCounts('All 2', 'Received 2', 'Pending 0', 'Flagged 0');
  expect([A, B].map(statusOf)).toEqual(['in_warehouse', 'in_warehouse']);
});

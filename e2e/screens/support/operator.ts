import { act, screen, waitFor } from '@testing-library/react-native';
import { hardware } from '../../support/native/camera';
import { back, cameraRuns, control, hears, signIn, tap, type } from './user';
import { launchApp, office, phone, requests, standIn } from './world';

// What an operator does, by the English names of the controls.

const FRAME_MS = 50;

let now: number;

/** The phone's time moves only with what the operator does, however slow the test runs. */
export const passTime = (milliseconds: number) => void (now += milliseconds);

export function stopClock() {
  now = Date.now();
  phone.clock = { now: () => now, after: phone.clock.after };
}

export async function startWork() {
  stopClock();
  await launchApp();
  await signIn('operator@example.com');
  await control(/^Receive, /);
  await waitFor(() => expect(phone.storage.has('demo.operator/cache/fetchedAt')).toBe(true));
}

export async function openReceive() {
  await startWork();
  await tap(/^Receive, /);
}

export async function openCreate() {
  await startWork();
  await tap(/^Create shipment, /);
}

export async function enterBatch() {
  await tap(/^Intake control, /);
  await tap(/^Batch PG-1001, /);
}

export async function openBatch() {
  await startWork();
  await enterBatch();
}

export async function backToHome() {
  await back();
  await control(/^Receive, /);
}

export const frames = (count: number, ...codes: string[]) => Array<string[]>(count).fill(codes);

export async function film(...shots: string[][][]) {
  await cameraRuns();
  await act(() => {
    for (const codes of shots.flat()) {
      passTime(FRAME_MS);
      hardware.show(codes);
    }
  });
}

async function untilItVibrates(gesture: () => Promise<void>) {
  const before = phone.vibrations.length;
  await gesture();
  await waitFor(() => expect(phone.vibrations.length).toBeGreaterThan(before));
}

/** Picks up a parcel, and shows the camera the codes on its label. */
export function scan(...codes: string[]) {
  passTime(2000);
  return untilItVibrates(() => film(frames(5, ...codes)));
}

export const typeNumber = (text: string) =>
  untilItVibrates(async () => {
    await type('Enter number', text);
    await tap('Add');
  });

export async function seesCounts(...counts: string[]) {
  const shown = () => screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  await waitFor(() => expect(shown()).toEqual(counts));
}

/** A row that opens its shipment is a button, whose name starts with the number. */
const rows = () =>
  screen.queryAllByRole(/^(group|button)$/).flatMap(({ props }) => {
    const label = String(props['aria-label'] ?? props.accessibilityLabel);
    const isRow = props.role === 'group' || /^[^a-z,]+, /.test(label);
    return isRow ? label.replaceAll('\u00a0', ' ') : [];
  });

/** Taps a count, and expects just these rows behind it. */
export async function shows(count: string, expected: string[]) {
  await tap(count, 'radio');
  await waitFor(() => expect(rows()).toEqual(expected));
}

export async function closeBatch(note = '') {
  await tap('Close batch');
  await type(/^Note/, note);
  await tap('Close batch');
  await hears(/^Open batches: /);
}

export const printed = (...texts: string[]) =>
  texts.map((text, row) => ({
    text,
    x: 60,
    y: 80 + row * 60,
    width: text.length * 22,
    height: 40,
  }));

export const LABEL = {
  codes: ['RB100000051ME'],
  lines: printed(
    'Pošiljalac:',
    'Primjer Shop',
    'Novaka Ramova 12',
    '81400 Nikšić',
    '068 000 100',
    'Primalac:',
    'Milena Vujošević',
    'Vasa Raičkovića 18',
    '81000 Podgorica',
    '069 005 151',
    'Otkupnina: 42,90 EUR',
    'Masa: 1,50 kg',
  ),
};

export async function shoot() {
  await cameraRuns();
  await tap('Take photo');
  await hears('Photo of the label');
}

export const GORAN = ['Goran Đurišić', 'Makedonska 7', '85000 Bar', '067 005 252'];

export const labelOf = (recipient: string[], codes: string[] = []) => ({
  lines: printed('Primalac:', ...recipient),
  codes,
});

export async function photograph(label: typeof LABEL) {
  phone.label = label;
  await openCreate();
  await shoot();
}

export async function retake(label: typeof LABEL) {
  phone.label = label;
  await tap('Retake');
  await shoot();
}

const FIELDS = ['Recipient', 'Phone', 'Address', 'City', /^Cash on/, /^Sender/, /^Tracking/];

export const formValues = () => FIELDS.map((label) => screen.getByLabelText(label).props.value);

export async function typeRecipient() {
  await type('Recipient', 'Goran Đurišić');
  await type('Phone', '067/005-252');
  await type('Address', 'Makedonska 7');
  await type('City', 'bar');
}

export const statusOf = (number: string) =>
  [...standIn.platform.shipments.values()].find((one) => one.trackingNumber === number)?.status;

export const bodiesSent = (route: string) =>
  requests.filter((request) => request.route === route).map(({ body }) => body);

export const expectScansSent = (...numbers: string[]) =>
  expect(bodiesSent('POST /warehouse/receive')).toEqual(
    numbers.map((trackingNumber) => ({ trackingNumber })),
  );

/** The shipments that have reached the office. */
export const created = async () => (await office.arrivals()).shipments;

export async function enterByHand() {
  await openCreate();
  await tap('Enter by hand');
  await typeRecipient();
}

/** The row of what `enterByHand` types, once the platform has issued its number. */
export const ISSUED_ROW = 'UR000000001ME, Goran Đurišić, Bar, Created';

import { act, waitFor } from '@testing-library/react-native';
import { parcel } from '../support/office';
import { deliver, open, startShift, takePhoto } from './support/courier';
import {
  draftAndPhotosAreGone,
  draftHolds,
  isDraft,
  keysWritten,
  killAtDraftRemoval,
  leaveAndBeKilled,
  leaveAndRestart,
  restart,
  RESTORED,
  storedDrafts,
} from './support/kill';
import {
  back,
  control,
  field,
  hears,
  openFlagged,
  sees,
  seesNo,
  signIn,
  tap,
  type,
} from './support/user';
import { holdUndoWait, office, phone, setAirplaneMode, waitUntilInStep } from './support/world';

// The outcome sheet and the card through a kill.

const ANA = parcel(2);

const expectRoute = () => field('Search');

async function startDayAs(email?: string) {
  await restart();
  await signIn(email);
  await startShift();
}

async function sentEvents() {
  await expectRoute();
  await waitUntilInStep();
  return (await office.arrivals()).events;
}

/** The office acts while the app is dead, and the app has read of it before the next kill. */
async function meanwhile(command: string, body: object) {
  await leaveAndBeKilled();
  await office.do(command, body);
  await restart();
  await waitUntilInStep();
  await leaveAndRestart();
}

test('a plain delivery writes no draft', async () => {
  await startDayAs();
  await deliver('Ana Đurović');
  await waitUntilInStep();
  await act(async () => phone.lockScreen());
  expect(keysWritten.filter(isDraft)).toEqual([]);
});

test('a Later sheet comes back with its time and note, and not once it is saved', async () => {
  await startDayAs();
  await open('Ana Đurović');
  await tap('Later');
  await type(/^Time/, '16');
  await type(/^Note/, 'Kod komšije');
  await leaveAndRestart();
  await sees(RESTORED);
  await tap('Save');
  await expectRoute();
  await leaveAndRestart();
  await tap('Later 1', 'radio');
  await control(/^Ana Đurović.*Later, 16:00, Kod komšije$/);
});

describe('a Failed sheet', () => {
  beforeEach(async () => {
    await startDayAs();
    await open('Ana Đurović');
    await tap('Failed');
    await tap('Not at home', 'radio');
    await type(/^Note/, 'Zvono ne radi');
    await takePhoto();
  });

  test('comes back with its reason, note and photo, and is sent once', async () => {
    expect(storedDrafts().join()).not.toMatch(/Slobode|69000202/);
    await restart();
    await sees(RESTORED);
    expect(await control('Not at home', 'radio')).toBeChecked();
    await tap('Save');
    expect(await sentEvents()).toMatchObject([
      { reason: 'not_at_home', note: 'Zvono ne radi', photoUrl: expect.any(String) },
    ]);
    expect([keysWritten.filter(isDraft), storedDrafts()]).toEqual([[], []]);
    await restart();
    await expectRoute();
  });

  test('once given up leaves the card, and an empty sheet', async () => {
    await restart();
    await tap('Close');
    await tap('Leave');
    await draftAndPhotosAreGone();
    await tap('Failed');
    expect(await field(/^Note/)).toHaveDisplayValue('');
    await seesNo(RESTORED);
    await tap('Close');
    await back();
    await expectRoute();
  });

  test('asks for a new photo if the file is gone', async () => {
    phone.photos.clear();
    await restart();
    await tap('Save');
    await sees(/^Take a photo/);
  });

  test('does not come back after Undo', async () => {
    holdUndoWait();
    await tap('Save');
    await tap('Undo');
    await draftAndPhotosAreGone();
    await restart();
    expect(await sentEvents()).toEqual([]);
  });

  test('does not come back if the kill falls between its save and its removal', async () => {
    await setAirplaneMode(true);
    killAtDraftRemoval();
    await tap('Save');
    await expectRoute();
    expect(storedDrafts()).toHaveLength(1);
    await restart();
    await expectRoute();
    await setAirplaneMode(false);
    expect(await sentEvents()).toMatchObject([{ photoUrl: expect.any(String) }]);
  });
});

describe('a Delivered sheet', () => {
  beforeEach(async () => {
    await startDayAs();
    await open('Ana Đurović');
    await tap('Delivered');
    await type(/^Note/, 'Na kapiji');
  });

  test('asks which amount was taken if the office has changed it', async () => {
    await meanwhile('change', { ...ANA, codAmount: '40.00' });
    await tap('35.50 €', 'radio');
    await tap('Save 35.50 €');
    expect(await sentEvents()).toMatchObject([{ codCollected: '35.50', note: 'Na kapiji' }]);
  });

  test('keeps the cash of a parcel that the office has taken away', async () => {
    await meanwhile('reassign', ANA);
    await sees(RESTORED);
    await tap('Save 35.50 €');
    await expectRoute();
    await waitUntilInStep();
    await tap('Cash');
    await hears('Collected: 35.50 €');
  });

  test('says that its day has ended', async () => {
    await leaveAndBeKilled();
    await office.do('midnight', { how: 'close' });
    await restart();
    await sees(/Its day has ended/);
    expect(await field(/^Note/)).toHaveDisplayValue('Na kapiji');
  });
});

test('a sheet for one door comes back with the same parcels ticked', async () => {
  await startDayAs('route@example.com');
  await type('Search', 'RB100000112ME');
  await tap(/^Matija Brajović/);
  await tap('Delivered');
  await tap(/0149/, 'checkbox');
  await leaveAndRestart();
  expect(await control(/0149/, 'checkbox')).not.toBeChecked();
  await tap(/^Save/);
  expect(await sentEvents()).toHaveLength(1);
});

describe('a correction', () => {
  beforeEach(async () => {
    await startDayAs();
    await office.do('faults', { path: '/delivery-events', status: 422 });
    await deliver('Ana Đurović');
    await openFlagged();
    await tap('Correct');
    await type(/^Note/, 'Ispravka');
    await draftHolds('Ispravka');
  });

  test('comes back over Pending actions, and replaces the refused outcome', async () => {
    await restart();
    await sees(RESTORED);
    await tap('Save 35.50 €');
    await sees('Nothing is waiting to be sent');
    await back();
    expect(await sentEvents()).toMatchObject([{ codCollected: '35.50', note: 'Ispravka' }]);
  });

  test('does not come back if the kill falls between its save and its removal', async () => {
    killAtDraftRemoval();
    await tap('Save 35.50 €');
    await seesNo('Save 35.50 €');
    await restart();
    expect(await sentEvents()).toMatchObject([{ note: 'Ispravka' }]);
  });
});

describe('a card that was left for the maps app', () => {
  beforeEach(async () => {
    await startDayAs();
    await open('Ana Đurović');
    await control('Delivered');
  });

  test('comes back, until the courier has left it', async () => {
    await leaveAndRestart();
    await control('Delivered');
    await seesNo(/^Restored/);
    await back();
    await waitFor(() => expect(storedDrafts()).toEqual([]));
    await leaveAndRestart();
    await expectRoute();
  });

  test('does not come back on another day', async () => {
    await leaveAndBeKilled();
    phone.clock = { ...phone.clock, now: () => Date.now() + 24 * 60 * 60_000 };
    await restart();
    await expectRoute();
  });

  test('says so if the office has taken its parcel away', async () => {
    await meanwhile('reassign', ANA);
    await sees(/^This shipment is no longer yours/);
    await back();
    await expectRoute();
  });
});

import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import * as expense from '../../src/utils/domain/courier/expense';
import { startStore } from '../../src/store/startStore';
import { addExpense, startShift, takePhoto } from './support/courier';
import {
  draftAndPhotosAreGone,
  draftHolds,
  keysWritten,
  isDraft,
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
  pressAndroidBack,
  sees,
  seesNo,
  signIn,
  signOut,
  tap,
  type,
} from './support/user';
import { launchApp, office, phone, setAirplaneMode, waitUntilInStep } from './support/world';

// The expense form through a kill, and with it the rules that hold for every draft.

const DAY_MS = 24 * 60 * 60_000;

const expectRoute = () => field('Search');

async function sentExpenses() {
  await control('Add expense');
  await waitUntilInStep();
  return (await office.arrivals()).expenses;
}

async function expectExpenseBack() {
  await sees(RESTORED);
  expect(await control('Fuel', 'radio')).toBeChecked();
  expect(await field('Amount')).toHaveDisplayValue('12,5');
  expect(await field(/^Note/)).toHaveDisplayValue('Pumpa Zabjelo');
}

describe('a new expense', () => {
  beforeEach(async () => {
    await restart();
    await signIn();
    await startShift();
    await tap('Expenses');
    await tap('Add expense');
    await tap('Fuel', 'radio');
    await type('Amount', '12,5');
    await type(/^Note/, 'Pumpa Zabjelo');
    await takePhoto();
    await seesNo(/^Restored/);
  });

  test('is on disk once its photo is taken, comes back, and is saved once with it', async () => {
    await restart();
    await expectExpenseBack();
    expect(await screen.findByRole('button', { name: /whole photo/ })).toBeOnTheScreen();
    await tap('Save');
    expect(await sentExpenses()).toMatchObject([
      { category: 'fuel', amount: '12.50', note: 'Pumpa Zabjelo', receiptUrl: expect.any(String) },
    ]);
    await tap('Add expense');
    expect(await field('Amount')).toHaveDisplayValue('');
    await seesNo(/^Restored/);
    await leaveAndRestart();
    await expectRoute();
  });

  test('keeps text with no warning, and at once when the app is left', async () => {
    await type('Amount', '13');
    await draftHolds('"13"');
    await restart();
    expect(await field('Amount')).toHaveDisplayValue('13');
    await type('Amount', '14');
    await leaveAndRestart();
    expect(await field('Amount')).toHaveDisplayValue('14');
  });

  test('asks before it is left, leads back to the route, and then never returns', async () => {
    await restart();
    await sees(RESTORED);
    await pressAndroidBack();
    await tap('Keep editing');
    await back();
    await tap('Leave');
    await control('Add expense');
    await draftAndPhotosAreGone();
    await back();
    await expectRoute();
    await restart();
    await expectRoute();
  });

  test('does not come back if the kill falls between its save and its removal', async () => {
    await setAirplaneMode(true);
    killAtDraftRemoval();
    await tap('Save');
    await control(/^Fuel, /);
    expect(storedDrafts()).toHaveLength(1);

    await restart();
    await expectRoute();
    await setAirplaneMode(false);
    await tap('Expenses');
    expect(await sentExpenses()).toMatchObject([{ receiptUrl: expect.any(String) }]);
    expect(storedDrafts()).toEqual([]);
  });

  test('is not written again by typing just before Save', async () => {
    await type('Amount', '15');
    await tap('Save');
    await control(/^Fuel, 15/);
    keysWritten.length = 0;
    await act(async () => phone.lockScreen());
    expect([keysWritten.filter(isDraft), storedDrafts()]).toEqual([[], []]);
  });

  test('can be saved after a write of its draft has failed', async () => {
    phone.diskFull = true;
    await type('Amount', '16');
    await act(async () => phone.lockScreen());
    phone.diskFull = false;
    await act(async () => phone.returnToForeground());
    await tap('Save');
    expect(await sentExpenses()).toMatchObject([{ amount: '16.00' }]);
    expect(storedDrafts()).toEqual([]);
  });

  test('keeps only the file of a retaken photo', async () => {
    await restart();
    const first = [...phone.photos.keys()];
    await takePhoto();
    await waitFor(() => expect(phone.photos.size).toBe(1));
    expect([...phone.photos.keys()]).not.toEqual(first);
  });

  test('comes back with no photo if the file is gone', async () => {
    phone.photos.clear();
    await restart();
    await expectExpenseBack();
    await control('Take photo');
    await tap('Save');
    expect(await sentExpenses()).toMatchObject([{ amount: '12.50' }]);
  });

  test('keeps its photo through a launch with no screen, and an unmount with no kill', async () => {
    await cleanup();
    const { store, stop } = startStore(phone.device());
    await waitFor(() => expect(store.getState().disk.phase).toBe('open'));
    stop();
    await launchApp();
    await expectExpenseBack();
    await control('Retake');
    expect(phone.photos.size).toBe(1);
  });

  test('says that its day has ended, and is not saved', async () => {
    await leaveAndBeKilled();
    await office.do('midnight', { how: 'close' });
    await restart();
    await sees(/Its day has ended, so it cannot be saved/);
    await tap('Save');
    await sees('Not saved: the day is no longer open.');
    expect(await field('Amount')).toHaveDisplayValue('12,5');
  });

  test('says that Save would add it to a day that was opened since', async () => {
    const [draft, photos] = [storedDrafts(), [...phone.photos]];
    await back();
    await tap('Leave');
    await back();
    await office.do('midnight', { how: 'close' });
    await restart();
    await startShift();
    draft.forEach(([key, text]) => phone.storage.set(key, text));
    photos.forEach(([path, content]) => phone.photos.set(path, content));

    await restart();
    await sees(/Its day has ended\. Saving adds it to the day that is open now\.$/);
  });

  test('goes after 35 days', async () => {
    phone.clock = { ...phone.clock, now: () => Date.now() + 36 * DAY_MS };
    await restart();
    await expectRoute();
    await draftAndPhotosAreGone();
  });

  test('is set aside if it cannot be read', async () => {
    phone.storage.set('demo.courier/draft', '{"format":2,"data":{"screens":[]}}');
    await restart();
    await sees(/^1 saved item could not be read/);
    expect([...phone.storage.keys()].filter((key) => key.endsWith('/draft'))).toEqual([
      expect.stringMatching(/^unreadable\//),
    ]);
  });

  test('does not block the launch if it can be neither read nor set aside', async () => {
    phone.storage.set('demo.courier/draft', '{');
    phone.diskFull = true;
    await restart();
    await expectRoute();
  });

  test('is given up if it crashes its screen', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const broken = jest.spyOn(expense, 'readExpenseDraft').mockImplementation(() => {
      throw new Error('A fault in a screen');
    });
    await restart();
    await tap('Try again');
    await expectRoute();
    await draftAndPhotosAreGone();
    broken.mockRestore();
    logged.mockRestore();
  });

  describe('under a session that has expired', () => {
    beforeEach(async () => {
      await office.do('expire-tokens');
      await restart();
      await sees(/^Your session has expired/);
    });

    test('waits for the same user', async () => {
      await restart();
      await signIn();
      await expectExpenseBack();
      await control('Retake');
    });

    test('goes with its photo when another user signs in', async () => {
      await signIn('courier2@example.com');
      await hears('Assigned shipments: 2');
      await draftAndPhotosAreGone();
      await signOut();
      await signIn();
      await expectRoute();
    });
  });
});

describe('an expense that is being edited', () => {
  beforeEach(async () => {
    await restart();
    await signIn();
    await startShift();
    await tap('Expenses');
    await addExpense('Parking', '2');
    await tap(/^Parking, /);
    await type('Amount', '3');
  });

  test('comes back, and Save changes that expense', async () => {
    await leaveAndRestart();
    await sees(RESTORED);
    await sees('Edit expense');
    await tap('Save');
    expect(await sentExpenses()).toMatchObject([{ category: 'parking', amount: '3.00' }]);
  });

  test('does not come back once it is as it was', async () => {
    await draftHolds('"3"');
    await type('Amount', '2.00');
    await leaveAndRestart();
    await expectRoute();
  });
});

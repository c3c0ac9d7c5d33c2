import { parcel } from '../support/office';
import { expect, test } from './support/test';

test.describe('at 360×640', () => {
  test.use({ handset: { width: 360, height: 640 } });

  test('the van check reads a label, with three missing parcels in view', async ({ courier }) => {
    await courier.signIn();
    await courier.tap(/^Van check/);
    await expect(courier.control('Loaded 1', 'radio')).toBeVisible({ timeout: 60_000 });
    const rows = courier.page.getByRole('group', { name: /, RB\d+ME · / });
    await expect(rows.nth(2)).toBeInViewport({ ratio: 0.9 });
    await courier.back();
    await expect(courier.control('Van check, 1 of 12 loaded, 11 missing')).toBeVisible();
  });
});

test.describe('in Montenegrin at 320×568 with 200% text', () => {
  test.use({ handset: { language: 'cnr', width: 320, height: 568, textScale: 2 } });

  test('what is owed to the courier is in view at every stage of the settlement', async ({
    courier,
    courier: { t },
    office,
  }) => {
    const owed = courier.figure(t.settlement.owed, t.money(1000));
    const seesOwed = () => expect(owed.last()).toBeInViewport({ ratio: 1 });
    await courier.signIn();
    await courier.startShift();
    await office.do('unassign', parcel(7));
    await courier.tap(t.settlement.title);
    await expect(courier.text(t.changes.count(1))).toBeAttached();
    await seesOwed();

    await courier.setOffline(true);
    await courier.tap(t.settlement.submit);
    await seesOwed();
    await courier.tap(t.settlement.confirm);
    await expect(courier.text(t.settlement.draft)).toBeAttached();
    await seesOwed();

    await courier.setOffline(false);
    await expect(courier.text(t.settlement.submitted)).toBeAttached();
    await seesOwed();
  });
});

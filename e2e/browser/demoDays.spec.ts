import { expect, test } from './support/demoTest';

const OCR_MS = { timeout: 90_000 };
const AFTER_UNDO_MS = { timeout: 30_000 };

test("a courier's day, through the panel alone", async ({ visitor }) => {
  const { page, phone } = visitor;
  expect(await page.evaluate(() => navigator.mediaDevices.enumerateDevices())).not.toContainEqual(
    expect.objectContaining({ kind: 'videoinput' }),
  );
  await visitor.signInAs('courier');
  await visitor.tap('Start shift');
  await expect(visitor.arrival('Shift started')).toBeVisible();

  await test.step('a delivery from its label', async () => {
    await visitor.tap('Scan');
    await visitor.press('Next label');
    await expect(phone.getByRole('group', { name: 'To collect: 20.00 €' })).toBeVisible();
    await visitor.deliver();
    await expect(visitor.arrival('Delivered · Marko Petrović')).toContainText(
      '20.00 €',
      AFTER_UNDO_MS,
    );
  });

  await test.step('a failure with its photo, while the signal is cut', async () => {
    await visitor.setSignal('No signal');
    await visitor.press('Doorstep');
    await visitor.openStop('Stefan Popović');
    await visitor.fail('Niko ne otvara');
    await visitor.tap(/^1 pending/);
    await visitor.tap('Send now');
    await expect(visitor.onPhone('No connection')).toBeVisible();
    await visitor.tap('Back');
  });

  await test.step('the office works meanwhile, and refuses what cannot be', async () => {
    const news = visitor.card('Play the office').getByRole('status');
    await visitor.playOffice('Change amount', { Parcel: 'Ana Đurović', 'New amount': '1.234' });
    await expect(page.getByLabel('New amount')).toHaveAccessibleDescription(/^Thousands or/);
    await visitor.playOffice('Change amount', { 'New amount': ' 40,5 € ' });
    await expect(news).toHaveText(/^Changed/);
    await visitor.playOffice('Reassign', { Parcel: 'Marko Petrović', Courier: 'Drugi Kurir' });
    await expect(page.getByText('Refused: The shipment is already delivered.')).toBeVisible();
    await visitor.playOffice('Reassign', { Parcel: 'Petar Čelebić' });
    await expect(news).toHaveText(/^Reassigned/);
    await visitor.playOffice('Assign', { Parcel: 'Maša Ivanović', Courier: 'Demo Kurir' });
    await expect(news).toHaveText(/^Assigned/);
    await visitor.playOffice('Payout', { Courier: 'Demo Kurir', Amount: '2,5' });
    await expect(news).toHaveText(/^Added/);
    await expect(visitor.arrival('Failed')).toBeHidden();
  });

  await test.step("the signal returns: the photo arrives, and so do the office's changes", async () => {
    await visitor.setSignal('Good');
    const failure = visitor.arrival('Failed · Stefan Popović');
    await expect(failure).toContainText('Not at home · Niko ne otvara');
    await expect(failure.getByRole('img')).toHaveJSProperty('naturalHeight', 1600);
    await expect(visitor.onPhone(/Maša Ivanović/)).toBeVisible();
    await expect(visitor.onPhone(/Petar Čelebić/)).toBeVisible();
    await visitor.tap('OK');
    await visitor.openStop('Ana Đurović');
    await visitor.deliver();
    await expect(visitor.arrival('Ana Đurović')).toContainText('40.50 €', AFTER_UNDO_MS);
  });

  await test.step('the settlement, confirmed by the office', async () => {
    await visitor.tap('Settlement');
    await visitor.tap('Submit settlement');
    await visitor.tap('Submit');
    await expect(visitor.arrival('Settlement submitted')).toContainText('48.00 €');
    await expect(visitor.arrival('Settlement')).toContainText(
      'Takings 60.50 € · expenses 0.00 € · payouts 12.50 €',
    );
    await visitor.playOffice('Confirm', { Settlement: 'Demo Kurir' });
    await expect(visitor.arrival('Settlement confirmed')).toBeVisible();
    await expect(visitor.onPhone(/Waiting for the office/)).toBeHidden();
    await visitor.tap('Back');
    await visitor.tap('History');
    await expect(visitor.onPhone('Confirmed')).toBeVisible();
  });
});

test("an operator's day, through the panel alone", async ({ visitor }) => {
  const { phone } = visitor;
  const verdict = (title: string, number: string) =>
    expect(phone.getByRole('status', { name: new RegExp(`^${title}.*${number}`) })).toBeVisible();
  await visitor.signInAs('operator');

  await test.step('receive a parcel, and meet an unknown one', async () => {
    await visitor.tap(/^Receive/);
    await visitor.press('Next label');
    await verdict('Accepted', 'RB100000041ME');
    await expect(visitor.arrival('Received · Nađa Mugoša')).toBeVisible();
    await visitor.holdUpLabel('RB100000051ME');
    await verdict('Unknown code', 'RB100000051ME');
  });

  await test.step('create that one from its label', async () => {
    await visitor.tap(/^Create/);
    await visitor.tap('Take photo');
    await expect(phone.getByLabel('Recipient', { exact: true })).toHaveValue(
      'Milena Vujošević',
      OCR_MS,
    );
    await visitor.press('Take away');
    await visitor.tap(/^Save with 42\.90/);
    await expect(visitor.arrival('Created · Milena Vujošević')).toContainText(
      'RB100000051ME · Podgorica',
    );
    await expect(visitor.arrival('Received · Milena Vujošević')).toBeVisible();
    await visitor.tap('Back');
  });

  await test.step('the office opens a batch, and the operator closes it', async () => {
    await visitor.playOffice('New batch', { Name: 'PG-1001', 'Ognjen Raičević': true });
    await expect(visitor.page.getByText('Refused: id: Already names a batch')).toBeVisible();
    // By now a visitor may have received every parcel, and still needs some to choose from.
    await expect(visitor.page.getByRole('checkbox', { name: /^Nađa Mugoša/ })).toBeAttached();
    await visitor.playOffice('New batch', { Name: 'Kamion 7', 'Dunja Mićunović': true });
    await expect(visitor.page.getByText(/^Opened/)).toBeVisible();
    await visitor.tap(/^Intake control/);
    await visitor.tap(/^Batch Kamion 7/);
    await visitor.holdUpLabel('RB100000046ME');
    await verdict('Counted', 'RB100000046ME');
    await visitor.press('Next label');
    await verdict('Counted', 'RB100000047ME');
    await visitor.tap('Close batch');
    await phone
      .getByRole('dialog')
      .getByRole('button', { name: /^Close (batch|and)/ })
      .click();
    await expect(visitor.arrival('Batch Kamion 7 closed')).toContainText('2 expected, 2 scanned');
    await expect(visitor.arrival('Received · Ognjen Raičević')).toBeVisible();
    await expect(visitor.arrival('Received · Dunja Mićunović')).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';
import { FakePhone } from '../support/fakePhone';
import { parcel } from '../support/office';
import { backOnRoute, addExpense, deliver, open, settle, startDay } from './support/courier';
import { back, control, hears, refresh, sees, seesNo, signIn, tap, type } from './support/user';
import {
  launchApp,
  office,
  phone,
  setAirplaneMode,
  standIn,
  waitUntilInStep,
} from './support/world';

const ROUTE_CHANGED = 'The office changed your route.';

test('five removed parcels are all listed by name and number, until OK', async () => {
  await startDay();
  for (const serial of [1, 2, 3, 4, 5]) await office.do('reassign', parcel(serial));
  await refresh();
  await sees(ROUTE_CHANGED);
  const lines = screen.getAllByText(/^Removed by the office/);
  expect(lines.map(({ props }) => props.children.replace('\n', ' '))).toEqual([
    'Removed by the office: Marko Petrović, RB100000001ME',
    'Removed by the office: Ana Đurović, RB100000002ME',
    'Removed by the office: Jelena Vuković, RB100000003ME',
    'Removed by the office: Nikola Radović, RB100000004ME',
    'Removed by the office: Milica Šćepanović, RB100000005ME',
  ]);
  await tap('OK');
  await seesNo(/^Removed by the office/);
});

test('an added parcel stays listed through a restart, which does not announce it again', async () => {
  await startDay();
  await office.do('assign', parcel(31));
  await refresh();
  await sees(ROUTE_CHANGED);
  await launchApp();
  await sees('Added by the office: Maša Ivanović, RB100000031ME');
  await waitUntilInStep();
  expect(screen.queryByText(ROUTE_CHANGED)).toBeNull();

  await tap('OK');
  await seesNo(/^Added by the office/);
  await launchApp();
  await hears('Finished: 0 of 13');
  expect(screen.queryByText(/^Added by the office/)).toBeNull();
});

test('a new amount is announced over an open sheet, and listed beside the old one', async () => {
  await startDay();
  await open('Amra Hodžić');
  await tap('Delivered');
  await office.do('change', { ...parcel(9), codAmount: '142.00' });
  phone.returnToForeground();
  await sees('COD changed: Amra Hodžić');
  await launchApp();
  await sees('COD changed from 124.00 € to 142.00 €: Amra Hodžić, RB100000009ME');
});

test('a parcel that is sent out again and an overruled outcome are listed', async () => {
  await startDay();
  await open('Ana Đurović');
  await tap('Returned to warehouse');
  await tap('Save');
  await backOnRoute();
  await deliver('Jelena Vuković');
  await waitUntilInStep();
  await office.do('assign', parcel(2));
  await office.do('change', { ...parcel(3), status: 'failed' });
  await refresh();
  await sees('Sent out again: Ana Đurović, RB100000002ME');
  await sees('Your outcome was overruled: Jelena Vuković, RB100000003ME');
});

test('300 added parcels take a few lines of the route, and have a screen of their own', async () => {
  await office.do('reset', { inboundSize: 300 });
  await startDay();
  const inbound = [...standIn.platform.shipments.values()]
    .filter(({ status, companyId }) => status === 'created' && companyId === 'demo')
    .slice(0, 300);
  for (const { trackingNumber } of inbound) await office.do('assign', { trackingNumber });
  await office.do('change', { ...parcel(9), codAmount: '142.00' });
  await refresh();
  await sees('301 changes in your day');
  await sees(/^COD changed from 124.00 €/);
  expect(screen.getAllByText(/^Added by the office: /)).toHaveLength(2);

  await tap('Show all 301');
  await hears('Amra Hodžić, RB100000009ME, COD changed from 124.00 € to 142.00 €');
  expect(screen.getAllByText('Added by the office').length).toBeLessThan(50);
  await tap('OK');
  await hears('Finished: 0 of 312');
  await seesNo(/changes in your day/);
});

describe('when the office refuses three deliveries', () => {
  beforeEach(async () => {
    await startDay();
    await setAirplaneMode(true);
    for (const name of ['Marko Petrović', 'Ana Đurović', 'Amra Hodžić']) await deliver(name);
    for (const serial of [1, 2, 9]) await office.do('reassign', parcel(serial));
    await setAirplaneMode(false);
    await sees('The office refused 3 of your actions.');
    await waitUntilInStep();
  });

  test('each is listed, and its reason stays reachable with nothing pending', async () => {
    await sees('Your outcome was refused: Marko Petrović, RB100000001ME');
    await sees('Your outcome was refused: Ana Đurović, RB100000002ME');
    await sees('Your outcome was refused: Amra Hodžić, RB100000009ME');
    await tap('OK');
    await seesNo(/^Your outcome was refused/);
    await tap('See why');
    await hears('Delivered: Amra Hodžić, 124.00 €, The office gave this shipment to someone else.');
    expect(screen.getAllByText('The office gave this shipment to someone else.')).toHaveLength(3);
  });

  test('a second phone says where they were recorded', async () => {
    await launchApp(new FakePhone(phone.apiUrl).device());
    await signIn();
    await tap('See why');
    await hears(/^Delivered: Amra Hodžić, 124.00 €, Recorded on another phone/);
  });
});

test('an edit of an expense that another phone has settled is announced and listed', async () => {
  await startDay();
  await tap('Expenses');
  await addExpense('Fuel', '5');
  await waitUntilInStep();
  await setAirplaneMode(true);
  await tap(/^Fuel, /);
  await type('Amount', '6');
  await tap('Save');
  await hears('Total: 6.00 €');
  await back();

  await launchApp(new FakePhone(phone.apiUrl).device());
  await signIn();
  await waitUntilInStep();
  await tap('Settlement');
  await settle();
  await sees(/^Day closed/);

  await launchApp();
  await control('1 pending');
  await setAirplaneMode(false);
  await sees('Not changed: this expense was already settled');
  await control('Start shift');
  await sees('Not changed: this expense was already settled: Fuel, 6.00 €');
});

import { selectForm } from '../../src/store/selectors/draft';
import { selectKeptIds } from '../../src/store/selectors/keptCash';
import { selectActions } from '../../src/store/selectors/outbox';
import {
  selectGroups,
  selectLater,
  selectNextStop,
  selectPlan,
} from '../../src/store/selectors/plan';
import { selectVanTally } from '../../src/store/selectors/van';
import { cashToHandOver } from '../../src/utils/domain/courier/cash';
// A courier's phone as 0.4.0 leaves it, on the second day of the realistic route. Every later
// release must pass these tests with the fixture unchanged.
import phone from './fixtures/format2-route.json';
import type { App } from './harness/app';
import { phoneWith } from './harness/fixture';
import { useStandIn } from './harness/platform';

useStandIn();

let app: App;

beforeEach(async () => {
  app = phoneWith(phone);
  app.phone.clock.setWallTime('2027-01-07T12:00');
  await app.relaunch();
});

test('it opens with nothing unreadable, and with its photos', () => {
  expect(app.state.disk).toMatchObject({ phase: 'open', unreadable: 0, damagedKeys: [] });
  expect(app.day.workDay).toMatchObject({ date: '2027-01-07', state: 'open' });
  expect([...app.phone.photos.values()]).toEqual(['three parcels', 'closed door']);
});

test('its plan keeps the moved and the folded group, the next stop and the Later mark', () => {
  const groups = selectGroups(app.state).map(([{ area }]) => area.neighborhood);
  expect(groups.slice(0, 3)).toEqual(['Zabjelo', 'Zagorič', 'Centar']);
  const { areaOrder, folded } = selectPlan(app.state);
  expect([areaOrder[0], folded]).toEqual(['podgorica/zabjelo', ['podgorica/konik']]);
  expect(selectNextStop(app.state)?.ids).toEqual(['shipment-83']);
  expect(selectLater(app.state, 'shipment-77')).toMatchObject({ time: '16:00', note: 'Na poslu' });
});

test('its van check keeps its scans', () => {
  expect(selectVanTally(app.state, '2027-01-07')).toMatchObject({
    found: ['RB100000111ME', 'RB100000101ME'],
    extra: ['RB100000001ME'],
  });
});

test('a sent and an unsent reopening both keep their cash', () => {
  expect(selectActions(app.state).filter(({ kind }) => kind === 'reopen')).toMatchObject([
    { state: 'acknowledged', payload: { shipmentId: 'shipment-69', cashHeld: true } },
    { state: 'waiting', payload: { shipmentId: 'shipment-59', cashHeld: true } },
  ]);
  expect([app.stop(69), app.stop(59)]).toMatchObject([
    { status: 'out_for_delivery', paid: 1700, toCollect: 0 },
    { status: 'out_for_delivery', paid: 5590, toCollect: 0 },
  ]);
  expect(selectKeptIds(app.state)).toEqual(['shipment-69', 'shipment-59']);
  expect([app.takings, app.toHandOver]).toEqual([5330, 12620]);
});

test('three parcels that were saved together wait with one photo, and can be reopened', () => {
  const photoId = 'c08f60aa-9584-4893-9036-2c750964b551';
  expect(app.queue.slice(1)).toMatchObject([
    { photoId, payload: { shipmentId: 'shipment-27', codCollected: 2490 } },
    { photoId, payload: { shipmentId: 'shipment-37', codCollected: 990 } },
    { photoId, payload: { shipmentId: 'shipment-64', codCollected: 1850 } },
  ]);
  expect(app.mending(27)).toBe('reopen');
});

test('its past day keeps what went back to the warehouse', () => {
  expect(app.pastDays.map(({ sums }) => cashToHandOver(sums))).toEqual([2350]);
  expect(app.pastDays[0]?.goodsBack).toMatchObject([
    { recipientName: 'Aleksa Vujović', why: 'failed' },
    { recipientName: 'Nina Vlahović', why: 'takenBack', item: 'Jakna, veličina S' },
  ]);
});

test('its open form comes back on its card, with its photo', () => {
  expect(app.state.draft.current?.screens).toMatchObject([
    { name: 'Home' },
    { name: 'Shipment', params: { id: 'shipment-83' } },
  ]);
  const entered = selectForm(app.state, 'outcome', 'Shipment-2')?.entered;
  expect(entered).toMatchObject({
    outcome: 'failed',
    reason: 'not_at_home',
    note: 'Zvono ne radi',
  });
  expect(app.phone.photos.get(`demo.route/${entered?.photoId}`)).toBe('closed door');
});

import { aShipment } from '../../../../e2e/support/aShipment.ts';
import type { Shipment } from '../model.ts';
import { doorOf } from './doors.ts';

const HOME = { recipientName: 'Đorđe Petrović', address: 'Njegoševa 28/12', city: 'Nikšić' };

const isOneDoor = (first: Partial<Shipment>, second: Partial<Shipment>) =>
  doorOf(aShipment({ ...HOME, id: 'first', ...first })) ===
  doorOf(aShipment({ ...HOME, id: 'second', ...second }));

describe('one door', () => {
  test.each([
    { recipientName: 'DJORDJE  PETROVIC ' },
    { recipientName: 'Petrović, Đorđe' },
    { recipientName: 'Ђорђе Петровић' },
    { address: 'Ul. Njegoseva br. 28/12' },
    { address: 'ul.Njegoševa br28 / 12.' },
    { address: 'Njegoševa ulica, broj 28-12' },
    { address: 'Улица Његошева 28/12' },
    { city: '81400 NIKSIC' },
    { city: 'Никшић, Црна Гора' },
  ])('is also written %j', (spelling) => {
    expect(isOneDoor({}, spelling)).toBe(true);
  });

  test.each([
    [{ address: '4. jula bb' }, { address: '4 Jula b.b.' }],
    [{ address: 'Slobode 7a' }, { address: 'Slobode 7 A' }],
    [{ address: 'Bul. Revolucije 5' }, { address: 'Bulevar revolucije 5' }],
    [{ city: 'Murino' }, { city: '84323 Murino' }],
  ])('is both %j and %j', (first, second) => {
    expect(isOneDoor(first, second)).toBe(true);
  });
});

describe('another door', () => {
  test.each([
    { recipientName: 'Ana Petrović' },
    { recipientName: 'Đ. Petrović' },
    { address: 'Njegoševa 28/13' },
    { address: 'Njegoševa 28' },
    { address: 'Njegoševa 12/28' },
    { address: 'Njegoševa 2/812' },
    { address: 'Njegoševa 28a/12' },
    { city: 'Podgorica' },
    { city: '' },
  ])('is %j', (difference) => {
    expect(isOneDoor({}, difference)).toBe(false);
  });

  test.each([{ recipientName: ' ' }, { recipientName: '-' }, { address: '' }, { address: 'Ul.' }])(
    'is every shipment with %j',
    (blank) => {
      expect(isOneDoor(blank, blank)).toBe(false);
    },
  );
});

import type { ParcelAction } from '../queue/action';
import { isRepeat } from './runningList';

const scan: ParcelAction = {
  id: 'scan',
  seq: 1,
  createdAt: '2027-01-06T08:00:00.000Z',
  state: 'acknowledged',
  attempts: 1,
  kind: 'receive',
  payload: { trackingNumber: 'RB1ME' },
};

const at = (time: string) => Date.parse(`2027-01-06T${time}Z`);

test.each([
  ['08:09:59', true],
  ['08:10:00', false],
  ['07:59:00', true],
  ['07:00:00', false],
])('a parcel received at 08:00 and scanned when the clock says %s is a repeat: %s', (time, is) => {
  expect(isRepeat(scan, at(time))).toBe(is);
});

test.each([
  ['flagged', 'serverError', true],
  ['flagged', 'invalid', false],
  ['rejected', 'notFound', false],
  ['discarded', 'invalid', false],
] as const)('a scan that is %s for %s makes the next a repeat: %s', (state, lastError, is) => {
  expect(isRepeat({ ...scan, state, lastError }, at('08:00:05'))).toBe(is);
});

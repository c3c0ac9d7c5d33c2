import { ageOf } from './scanAge';

const HOUR = 3_600_000;
const scan = { at: 8 * HOUR, launch: 'first', uptime: HOUR };

test.each([
  ['both clocks agree', { at: 10 * HOUR, launch: 'first', uptime: 3 * HOUR }, 7_200_000],
  ['the phone slept', { at: 10 * HOUR, launch: 'first', uptime: HOUR + 5 }, 7_200_000],
  ['the clock was set back', { at: 2 * HOUR, launch: 'first', uptime: 3 * HOUR }, 7_200_000],
  ['the clock was set forward', { at: 13 * HOUR, launch: 'first', uptime: HOUR }, 18_000_000],
  ['the app restarted', { at: 10 * HOUR, launch: 'second', uptime: 5 }, 7_200_000],
  ['it restarted and was set back', { at: 0, launch: 'second', uptime: 60_000.7 }, 60_000],
])("a scan's age when %s", (_, now, age) => {
  expect(ageOf(scan, now)).toBe(age);
});

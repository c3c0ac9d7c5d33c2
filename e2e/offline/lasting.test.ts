import { footprint, seasons } from './harness/seasons';

test('once history is full, another month adds nothing to storage or to the launch', async () => {
  const courier = await seasons(7);
  await courier.workUntilDay(40);
  const early = await footprint(courier);
  await courier.workUntilDay(70);
  const late = await footprint(courier);
  expect([late.keys, late.photos]).toEqual([early.keys, 0]);
  // A few sequence numbers gain a digit.
  expect(late.bytes - early.bytes).toBeLessThan(100);
  expect(late.bytesRead - early.bytesRead).toBeLessThan(100);
  expect(courier.app.pastDays).toHaveLength(35);
  expect(courier.platform.days.filter(({ settlement }) => settlement)).toHaveLength(70);
});

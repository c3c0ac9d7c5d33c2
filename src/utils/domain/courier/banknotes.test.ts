import { likelyPayments } from './banknotes.ts';

test.each([
  [3, [5, 10, 20, 50, 100]],
  [12.99, [15, 20, 50, 100, 200]],
  [20, [50, 100, 200]],
  [35.5, [40, 50, 100, 200]],
  [124, [125, 130, 140, 150, 200]],
  [235.5, [240, 250, 300, 400]],
  [200, []],
  [0, []],
])('%d euros are likely paid with %j', (due, payments) => {
  expect(likelyPayments(Math.round(due * 100)).map((cents) => cents / 100)).toEqual(payments);
});

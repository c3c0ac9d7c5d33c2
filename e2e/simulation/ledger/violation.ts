/** The app broke a promise. */
export class Violation extends Error {}

export function insist(holds: unknown, complaint: () => string): asserts holds {
  if (!holds) throw new Violation(complaint());
}

export function insistEqual(what: string, found: unknown, expected: unknown) {
  const [left, right] = [found, expected].map((value) => JSON.stringify(value));
  insist(left === right, () => `${what}: found ${left}, the ledger has ${right}`);
}

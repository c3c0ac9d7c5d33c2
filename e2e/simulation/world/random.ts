import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const RESOLUTION = 1_000_000;

/** The one source of chance in a run, so that its seed decides everything. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds would otherwise begin with nearly the same numbers.
  generator.jump();

  const between = (low: number, high: number) => uniformInt(generator, low, high);

  function oneOf<T>(items: readonly [T, ...T[]]): T;
  function oneOf<T>(items: readonly T[]): T | undefined;
  function oneOf<T>(items: readonly T[]) {
    return items[between(0, Math.max(0, items.length - 1))];
  }

  function weighted<Name extends string>(weights: Partial<Record<Name, number>>): Name {
    const choices = Object.entries(weights) as [Name, number][];
    let rest = between(
      1,
      choices.reduce((total, [, weight]) => total + weight, 0),
    );
    for (const [name, weight] of choices) {
      rest -= weight;
      if (rest <= 0) return name;
    }
    throw new Error('Nothing to choose from');
  }

  return {
    between,
    oneOf,
    weighted,
    chance: (odds: number) => between(1, RESOLUTION) <= odds * RESOLUTION,
  };
}

export type Random = ReturnType<typeof createRandom>;

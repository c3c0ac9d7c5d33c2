import { distance, within, type Site } from './sites.ts';

// A stretch of the path is named as in `slice`: by its first position and the one after its last.

/** The longest run of stops that Or-opt tries elsewhere in the path. */
const LONGEST_RUN = 3;
/** A smaller gain is rounding, and taking it could go round in circles. */
const LEAST_GAIN = 1e-9;
/** A shake costs about half a millisecond without a JIT. Together they gain about 2%. */
const MOST_SHAKES = 75;
const LONGEST_SHAKEN = 10;
/** The fractions of their multiples spread evenly, so the shakes need no random numbers. */
const [WHERE, FIRST_LENGTH, SECOND_LENGTH] = [Math.sqrt(5), Math.SQRT2, Math.sqrt(3)];

/** Shortens the path in place. Its first `fixed` sites stay where they are. */
export function shorten(path: Site[], fixed: number): void {
  /** The sites whose legs have changed since a move was last looked for there. */
  const unchecked = new Set(path);
  /** The leg that leads to a position. */
  const leg = (position: number) => distance(path[position - 1], path[position]);
  const totalLength = () => path.reduce((sum, _, position) => sum + leg(position), 0);

  function put(sites: Site[], from: number) {
    sites.forEach((site, offset) => {
      site.position = from + offset;
      path[site.position] = site;
    });
  }

  function reverse(from: number, to: number) {
    put(path.slice(from, to).reverse(), from);
    for (const site of [path[from - 1], path[from], path[to - 1], path[to]]) {
      if (site) unchecked.add(site);
    }
  }

  /** Puts a stretch just before the position `gap`, by reversing it and what it jumps over. */
  function move(from: number, to: number, gap: number, keepsDirection: boolean) {
    if (keepsDirection) reverse(from, to);
    reverse(Math.min(gap, to), Math.max(gap, from));
    reverse(Math.min(gap, from), Math.max(gap, to));
  }

  /** 2-opt: drives a stretch the other way round, if that is shorter. */
  function tryReversing(from: number, to: number): boolean {
    const added = distance(path[from - 1], path[to - 1]) + distance(path[from], path[to]);
    const helps = from >= fixed && leg(from) + leg(to) - added > LEAST_GAIN;
    if (helps) reverse(from, to);
    return helps;
  }

  /** Or-opt: moves a short run so that `end`, its first or last site, is beside one of `nearer`. */
  function tryMoving(from: number, to: number, end: Site, nearer: Site[]): boolean {
    if (from < fixed || to > path.length) return false;
    const saved = leg(from) + leg(to) - distance(path[from - 1], path[to]);

    function tryGap(gap: number): boolean {
      if (gap < fixed || (gap >= from && gap <= to)) return false;
      const forwards = distance(path[gap - 1], path[from]) + distance(path[to - 1], path[gap]);
      const backwards = distance(path[gap - 1], path[to - 1]) + distance(path[from], path[gap]);
      const helps = saved + leg(gap) - Math.min(forwards, backwards) > LEAST_GAIN;
      if (helps) move(from, to, gap, forwards < backwards);
      return helps;
    }
    return nearer.some(
      (near) => distance(end, near) < saved && (tryGap(near.position) || tryGap(near.position + 1)),
    );
  }

  /** Tries to replace a site's leg in (side 0) or out (side 1) by one to a site that is nearer. */
  function tryReplacingLeg(site: Site, side: 0 | 1): boolean {
    const cut = site.position + side;
    const nearer = within(leg(cut), site);
    if (nearer.length === 0) return false;
    for (const { position } of nearer) {
      if (tryReversing(Math.min(cut, position + side), Math.max(cut, position + side))) return true;
    }
    for (let count = 1; count <= LONGEST_RUN; count++) {
      const from = cut - side * count;
      if (tryMoving(from, from + count, site, nearer)) return true;
    }
    return false;
  }

  /** Moves until none helps. A move adds sites to the set, and the loop reaches them in turn. */
  function settle() {
    for (const site of unchecked) {
      unchecked.delete(site);
      if (!tryReplacingLeg(site, 0)) tryReplacingLeg(site, 1);
    }
  }

  /** Swaps two neighbouring stretches whatever it costs, which leads out of a dead end. */
  function shake(round: number) {
    const pick = (step: number, count: number) => Math.floor(((round * step) % 1) * count);
    const from = fixed + pick(WHERE, path.length - fixed);
    const to = Math.min(from + 1 + pick(FIRST_LENGTH, LONGEST_SHAKEN), path.length);
    const gap = Math.min(to + 1 + pick(SECOND_LENGTH, LONGEST_SHAKEN), path.length);
    move(from, to, gap, true);
  }

  settle();
  let best = { sites: [...path], length: totalLength() };
  for (let round = 1; round <= Math.min(path.length / 2, MOST_SHAKES); round++) {
    shake(round);
    settle();
    const length = totalLength();
    if (length < best.length - LEAST_GAIN) best = { sites: [...path], length };
    else put(best.sites, 0);
  }
}

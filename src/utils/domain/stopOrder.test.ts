import fc from 'fast-check';
import { pointOf } from './points.ts';
import { shortestPath, type Point } from './stopOrder.ts';

/** Points in hundredths of a degree east and north of Podgorica. */
const at = (east: number, north = 0): Point => ({
  lat: 42.44 + north / 100,
  lng: 19.26 + east / 100,
});

test('stops along one road are driven from one end to the other', () => {
  expect(shortestPath([at(3), at(0), at(7), at(1), at(4)])).toEqual([1, 3, 0, 4, 2]);
});

test('an index names the first stop, and the path does not strand a stop behind it', () => {
  expect(shortestPath([at(-2), at(0), at(1), at(3), at(9)], 1)).toEqual([1, 0, 2, 3, 4]);
});

test('a point is where the path sets out from, and is no stop itself', () => {
  expect(shortestPath([at(3), at(0), at(7)], at(9))).toEqual([2, 0, 1]);
});

test('a grid of 100 stops takes no longer than its best closed tour, which is 100 steps', () => {
  const grid = Array.from({ length: 100 }, (_, index) => (index * 37) % 100).map((cell) => ({
    lat: 0.001 * (cell % 10),
    lng: 0.001 * Math.floor(cell / 10),
  }));
  const path = shortestPath(grid).flatMap((index) => grid[index] ?? []);
  const steps = path.reduce((sum, { lat, lng }, index) => {
    const last = path[index - 1] ?? { lat, lng };
    return sum + 1000 * Math.hypot(lat - last.lat, lng - last.lng);
  }, 0);
  expect(steps).toBeLessThanOrEqual(100);
});

test('a degree east is shorter than a degree north', () => {
  expect(shortestPath([at(0, 1), at(1.2, 0)], at(0, 0))).toEqual([1, 0]);
});

test('parcels for one spot stay together in their order, after the one to start with', () => {
  const points = [at(0), at(5), at(0), at(5), at(0)];
  expect(shortestPath(points)).toEqual([0, 2, 4, 1, 3]);
  expect(shortestPath(points, 3)).toEqual([3, 1, 0, 2, 4]);
  expect(shortestPath(points, at(5))).toEqual([1, 3, 0, 2, 4]);
});

test('none, one and two points', () => {
  expect(shortestPath([])).toEqual([]);
  expect(shortestPath([], 0)).toEqual([]);
  expect(shortestPath([], at(1))).toEqual([]);
  expect(shortestPath([at(1)])).toEqual([0]);
  expect(shortestPath([at(1), at(2)], 1)).toEqual([1, 0]);
});

test('an index that names no point is ignored', () => {
  expect(shortestPath([at(3), at(0), at(7)], -1)).toEqual([1, 0, 2]);
});

test('a point that is no number is still visited once', () => {
  expect(shortestPath([at(3), at(NaN), at(7), at(0)]).sort()).toEqual([0, 1, 2, 3]);
});

test('every stop is visited once, from the start given, and the same way each time', () => {
  const point = fc.tuple(fc.nat(12), fc.nat(12)).map(([east, north]) => at(east, north));
  const route = fc.array(point, { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(route, fc.nat(), (points, pick) => {
      const start = pick % points.length;
      const path = shortestPath(points, start);
      expect(path[0]).toBe(start);
      expect([...path].sort((a, b) => a - b)).toEqual(points.map((_, index) => index));
      expect(shortestPath(points, start)).toEqual(path);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('real coordinates are a point', () => {
  expect(pointOf({ lat: 42.44, lng: 19.26 })).toEqual({ lat: 42.44, lng: 19.26 });
});

test.each([
  [undefined, undefined],
  [null, null],
  [0, 0],
  [42.44, 0],
  [42.44, null],
  [undefined, 19.26],
  [NaN, 19.26],
  [91, 19.26],
  [42.44, -181],
  [42.44, Infinity],
])('%s, %s is no point', (lat, lng) => {
  expect(pointOf({ lat, lng })).toBeUndefined();
});

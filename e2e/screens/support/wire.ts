import type { Device, Fetch } from '../../../src/utils/device/types';
import { phone } from './world';

type Passing = (...call: [...Parameters<Fetch>, send: Fetch]) => ReturnType<Fetch>;

/** The phone, with something of the test's between it and the stand-in on paths that start so. */
export function deviceWith(path: string, between: Passing): Device {
  const device = phone.device();
  return {
    ...device,
    fetch: (url, request) =>
      url.startsWith(phone.apiUrl + path)
        ? between(url, request, device.fetch)
        : device.fetch(url, request),
  };
}

export const answer = async (status: number, body: unknown, headers = {}) => ({
  status,
  headers: new Headers({ 'Content-Type': 'application/json', ...headers }),
  text: async () => JSON.stringify(body),
});

/** The phone, on a platform whose route is what `rewrite` makes of the stand-in's. */
export const deviceWithRoute = (rewrite: (shipments: object[]) => object[]) =>
  deviceWith('/shipments?', async (url, request, send) =>
    answer(200, rewrite(JSON.parse(await (await send(url, request)).text()))),
  );

/** Backoffs pass at once. Timeouts and the slow retry are left alone. */
export function skipBackoffs() {
  const { now, after } = phone.clock;
  const backoffs = [2000, 4000, 8000, 16_000];
  phone.clock = { now, after: (ms, run) => after(backoffs.includes(ms) ? 0 : ms, run) };
}

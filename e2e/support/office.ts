import type { Arrivals } from '../../server/http/office';

/** The stand-in's office routes, over HTTP. */
export function officeAt(url: string) {
  async function call(path: string, init?: RequestInit) {
    const response = await fetch(`${url}/api/office/${path}`, init);
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    return response;
  }
  return {
    do: (command: string, body = {}) =>
      call(command, { method: 'POST', body: JSON.stringify(body) }),
    arrivals: async () => (await (await call('arrivals')).json()) as Arrivals,
  };
}

export type Office = ReturnType<typeof officeAt>;

/** The demo shipment with this number, as the office names it. */
export const parcel = (number: number) => ({ trackingNumber: `RB${100_000_000 + number}ME` });

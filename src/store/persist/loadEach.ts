import type { BundledDevice } from './bundledStorage';
import { setAside, type Envelope } from './values';

/** Reads values of one kind, and sets aside those that are damaged. */
export async function loadEach<T>(
  device: BundledDevice,
  schema: Envelope<T>,
  prefix: string,
  allKeys: string[],
) {
  const check = (json: unknown) => schema.parse(json).data;
  const { values, damaged } = await device.storage.readUnder(prefix, allKeys, check);
  await setAside(device, damaged);
  return { values, unreadable: Object.keys(damaged).length };
}

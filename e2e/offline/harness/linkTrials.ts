import { refreshIfOld } from '../../../src/store/commands/pending';
import { linkedApp, linkedShift, type Linked } from './linkedApp';

// The benchmark measures these at full size, and the tests check their behaviour at a small one.

export const PHOTO_BYTES = 400_000;
export const WEAK_BITS_PER_SECOND = 20_000;
const HOUR = 3600;

export const PHOTO = 'x'.repeat(PHOTO_BYTES);

export function weaken({ phone }: Linked) {
  phone.up.bitsPerSecond = WEAK_BITS_PER_SECOND;
  phone.down.bitsPerSecond = WEAK_BITS_PER_SECOND;
  phone.roundTripMs = 1000;
}

export const hasArrived = ({ platform }: Linked, stop: number) =>
  [...platform.events.values()].some(({ shipmentId }) => shipmentId === `shipment-${stop}`);

/** Failed deliveries with photos, and then stop 1's cash, all recorded before the signal returns. */
export async function cashBehindPhotos(photos: number, socketBuffer: number) {
  const linked = await linkedShift(100);
  const { app, phone, secondsUntil } = linked;
  app.goOffline();
  for (let stop = 2; stop < 2 + photos; stop++) await app.fail(stop, PHOTO);
  await app.deliver(1);
  weaken(linked);
  phone.socketBuffer = socketBuffer;
  await app.goOnline();

  const cashSeconds = await secondsUntil(() => hasArrived(linked, 1), 2 * HOUR);
  const rest = await secondsUntil(() => app.queue.length === 0, 2 * HOUR);
  return { ...linked, cashSeconds, allSeconds: cashSeconds + rest };
}

/** Stop 2's photo has just begun to hang. */
export async function hungUpload(socketBuffer = 64_000) {
  const linked = await linkedShift(12);
  Object.assign(linked.phone, { socketBuffer, uploadsToHang: 1 });
  await linked.app.fail(2, PHOTO);
  return linked;
}

/** Resolves to the requests of an hour in which the platform gives only this answer. */
export async function hourOfOutage(actions: number, status: number, retryAfter?: number) {
  const linked = await linkedShift(actions);
  const { app, phone } = linked;
  app.goOffline();
  for (let stop = 1; stop <= actions; stop++) await app.deliver(stop);
  const { server } = phone;
  const headers = retryAfter ? { 'Retry-After': String(retryAfter) } : undefined;
  phone.server = () => Response.json({ code: 'unavailable' }, { status, headers });
  phone.attempts = [];
  await app.goOnline();
  await app.wait(HOUR);
  phone.server = server;
  return { ...linked, requests: [...phone.attempts] };
}

/** Signs in on a weak link, to a route that the platform does not compress. */
export async function slowRoute(routeSize: number) {
  const linked = await linkedApp({ routeSize, mode: 'plain' }, 'courier2');
  const { app, phone, secondsUntil } = linked;
  weaken(linked);
  Object.assign(phone, { attempts: [], bytesDownloaded: 0 });
  const signingIn = app.signIn('courier');
  const seconds = await secondsUntil(() => app.day.shipments.size === routeSize, HOUR);
  await signingIn;
  return { ...linked, seconds };
}

/** Six minutes a stop, with a return to the app before its card is opened and after its outcome. */
export async function workingDay(stops: number) {
  const linked = await linkedShift(stops);
  const { app, phone } = linked;
  for (let stop = 1; stop <= stops; stop++) {
    phone.returnToForeground();
    await app.wait(120);
    await app.run(refreshIfOld());
    await app.wait(90);
    await (stop % 7 === 0 ? app.fail(stop) : app.deliver(stop));
    await app.wait(30);
    phone.returnToForeground();
    await app.wait(120);
  }
  await app.spend('fuel', 2000, { photoId: await app.takePhoto('receipt') });
  await app.retry();
  await app.settle();
  return linked;
}

export async function bytesWrittenBy({ phone }: Linked, work: () => Promise<unknown>) {
  const before = phone.bytesWritten;
  await work();
  return phone.bytesWritten - before;
}

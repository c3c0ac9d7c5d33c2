import type { Device, Fetch, Transfer } from '../device/types';
import { causeOf } from '../report';
import { transient, type Reply } from './failure';
import { STALL_MS, UPLOAD_DRAIN_MS, UPLOAD_STALL_MS } from './limits';

/** A JSON body of this length, such as a large batch, takes as long to send as a photo. */
const LONG_BODY = 32_000;

export interface Request extends Pick<Parameters<Fetch>[1], 'method' | 'headers' | 'body'> {
  url: string;
  maxBytes: number;
  signal?: AbortSignal;
  onUpload?(fraction: number): void;
}

export interface Answer {
  status: number;
  header(name: string): string | null;
  text: string;
}

type Stop = 'noAnswer' | 'timeout' | 'tooLarge';

/** One request and its whole answer. It goes on for as long as it advances. */
export async function exchange(
  { fetch, clock }: Pick<Device, 'fetch' | 'clock'>,
  { url, method, headers, body, maxBytes, signal, onUpload }: Request,
): Promise<Reply<Answer>> {
  if (signal?.aborted) return transient('noAnswer');
  const controller = new AbortController();
  const isUpload = typeof body === 'string' ? body.length > LONG_BODY : body !== undefined;
  const reached = { up: -1, down: -1 };
  let fault: Stop | undefined;
  let isOver = false;

  const stop = (cause: Stop) => {
    fault ??= cause;
    controller.abort();
  };
  const cancel = () => stop('noAnswer');
  const timeOutIn = (milliseconds: number) => clock.after(milliseconds, () => stop('timeout'));
  let cancelTimeout = timeOutIn(isUpload ? UPLOAD_STALL_MS : STALL_MS);

  function onProgress({ direction, bytes, total }: Transfer) {
    if (isOver || fault || bytes === reached[direction]) return;
    reached[direction] = bytes;
    if (direction === 'down' && Math.max(bytes, total ?? 0) > maxBytes) return stop('tooLarge');
    const uploadPatience = bytes === total ? UPLOAD_DRAIN_MS : UPLOAD_STALL_MS;
    cancelTimeout();
    cancelTimeout = timeOutIn(isUpload && direction === 'up' ? uploadPatience : STALL_MS);
    if (direction === 'up' && total) onUpload?.(Math.min(1, bytes / total));
  }

  signal?.addEventListener('abort', cancel);
  try {
    const request = { method, headers, body, signal: controller.signal, onProgress };
    const response = await fetch(url, request);
    const header = (name: string) => response.headers.get(name);
    if (Number(header('Content-Length')) > maxBytes) stop('tooLarge');
    if (fault === 'tooLarge') return transient(fault);
    const text = await response.text();
    if (text.length > maxBytes) return transient('tooLarge');
    return { ok: true, data: { status: response.status, header, text } };
  } catch (error) {
    return fault ? transient(fault) : transient('noAnswer', { cause: causeOf(error) });
  } finally {
    isOver = true;
    cancelTimeout();
    signal?.removeEventListener('abort', cancel);
  }
}

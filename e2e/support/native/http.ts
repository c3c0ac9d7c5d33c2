import type { Fetch } from '../../../src/utils/device/types';

function sizeOf(body: string | FormData): number {
  const parts = typeof body === 'string' ? [body] : [...body.values()];
  return new Blob(parts).size;
}

/** Node's `fetch`, behaving as the phone's transport: it reports progress, and answers whole. */
export const fetchWithProgress: Fetch = async (url, { onProgress, ...request }) => {
  const size = request.body === undefined ? undefined : sizeOf(request.body);
  const reportUpload = (fraction: number) =>
    size && onProgress({ direction: 'up', bytes: Math.ceil(size * fraction), total: size });

  request.signal.throwIfAborted();
  reportUpload(0.5);
  const { status, headers, body } = await fetch(url, request);
  reportUpload(1);

  // As on iOS, a compressed answer states a length that its text then exceeds.
  const total = Number(headers.get('Content-Length')) || undefined;
  onProgress({ direction: 'down', bytes: 0, total });
  const reader = body?.getReader();
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    chunks.push(part.value);
    bytes += part.value.length;
    onProgress({ direction: 'down', bytes, total });
  }
  request.signal.throwIfAborted();
  return { status, headers, text: async () => Buffer.concat(chunks).toString() };
};

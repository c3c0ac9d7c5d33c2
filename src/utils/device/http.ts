import type { Fetch } from './types';

/**
 * On XMLHttpRequest, because React Native's `fetch` tells no progress and settles through a timer,
 * and Android stops timers when the screen locks.
 */
export const http: Fetch = (url, { method, headers, body, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const aborted = () => reject(new Error('The request was aborted'));
    if (signal.aborted) return aborted();
    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    const header = (name: string) => request.getResponseHeader(name);
    // React Native puts the system's message in place of the answer.
    const failed = () => reject(new Error(request.responseText || 'Network request failed'));

    request.upload.onprogress = ({ loaded, total }) =>
      onProgress({ direction: 'up', bytes: loaded, total: total > 0 ? total : undefined });
    // This fires for the headers and for each part of the body. The text is counted because
    // Android gives the same `loaded` in every progress event.
    request.onreadystatechange = () => {
      const { readyState, responseText } = request;
      if (readyState !== request.HEADERS_RECEIVED && readyState !== request.LOADING) return;
      const total = Number(header('Content-Length')) || undefined;
      onProgress({ direction: 'down', bytes: responseText.length, total });
    };
    request.onload = () => {
      const { status, responseText } = request;
      resolve({ status, headers: { get: header }, text: () => Promise.resolve(responseText) });
    };
    request.onerror = failed;
    request.ontimeout = failed;
    request.onabort = aborted;
    request.onloadend = () => signal.removeEventListener('abort', abort);

    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    signal.addEventListener('abort', abort);
    request.send(body);
  });

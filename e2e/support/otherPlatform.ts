import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApi } from '../../src/utils/api/client';
import { clock } from '../../src/utils/device/clock';

// Somebody else's platform, for the client's tests. It shares no code with the stand-in.

export type Respond = (response: ServerResponse, request: IncomingMessage) => void;

export const raw =
  (status: number, text = '', headers: Record<string, string> = {}): Respond =>
  (response) =>
    response.writeHead(status, headers).end(text);

export const json = (status: number, value: unknown, headers: Record<string, string> = {}) =>
  raw(status, JSON.stringify(value), { 'Content-Type': 'application/json', ...headers });

/** Gives each request the next answer, and repeats the last. */
export function inOrder(...answers: Respond[]): Respond {
  let asked = 0;
  return (...exchange) => answers[Math.min(asked++, answers.length - 1)]?.(...exchange);
}

/** A shipment with only the fields of the contract's required part, as JSON. */
export const plainShipment = (number: number, fields: object = {}) => ({
  id: `s${number}`,
  trackingNumber: `RB${number}ME`,
  companyId: 'c1',
  recipientName: 'Ana Vuković',
  recipientPhone: '+38267123456',
  address: 'Njegoševa 12',
  city: 'Podgorica',
  codAmount: '35.50',
  type: 'standard',
  status: 'assigned',
  attemptCount: 0,
  updatedAt: '2026-03-02T07:00:00.000Z',
  ...fields,
});

const servers: Server[] = [];

/** Serves on loopback until `closePlatforms`, and gives a signed-in client of it. */
export async function otherPlatform(respond: Respond) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    request.resume().on('end', () => respond(response, request));
  });
  servers.push(server);
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  const device = { apiUrl, fetch, clock };
  return { api: createApi(device, 'secret'), device, requests };
}

export function closePlatforms() {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
}

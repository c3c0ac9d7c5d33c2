import { randomUUID } from 'node:crypto';
import { listen, type StandIn } from '../../../server/listen';
import type { Mode } from '../../../server/platform/state';
import { officeAt } from '../office';

export const AT = '2027-01-06T07:00:00.000Z';
export const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 1, 2, 3]);

export type Headers = Record<string, string>;

export interface Answer<Body = unknown> {
  status: number;
  body: Body;
}

export type Client = <Body = unknown>(
  route: string,
  body?: unknown,
  headers?: Headers,
) => Promise<Answer<Body>>;

let running: StandIn;
export const standIn = () => running;

/** Calls routes such as `GET /payouts` with plain JSON, so that tests see the wire as it is. */
export const client =
  (common: Headers = {}): Client =>
  async (route, body, headers) => {
    const [method, path] = route.split(' ');
    const isEncoded = body instanceof FormData || typeof body === 'string';
    const response = await fetch(`${running.url}/api${path}`, {
      method,
      headers: { 'Idempotency-Key': randomUUID(), ...common, ...headers },
      body: isEncoded ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const text = await response.text();
    return { status: response.status, body: isJson ? JSON.parse(text) : text };
  };

export const anyone = client();

export const credentials = (name: string) => ({
  companyCode: name.startsWith('other') ? 'other' : 'demo',
  email: `${name}@example.com`,
  password: 'demo',
});

/** The answer's body, for a step that only prepares a test. */
export async function must<Body>(call: Promise<Answer<Body>>): Promise<Body> {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

export async function bearer(name: string): Promise<Headers> {
  const { token } = await must(anyone<{ token: string }>('POST /auth/sign-in', credentials(name)));
  return { Authorization: `Bearer ${token}` };
}

export const signedIn = async (name: string) => client(await bearer(name));

export const office = (command: string, body?: object) => officeAt(running.url).do(command, body);

export const arrivals = () => officeAt(running.url).arrivals();

/** Gives the file a stand-in of its own, with fresh demo data for each test. */
export function useStandIn(mode?: Mode) {
  beforeAll(async () => void (running = await listen({ mode })));
  beforeEach(() => office('reset'));
  afterAll(() => running.close());
}

export const refusal = (status: number, code: string, more = {}) => ({
  status,
  body: { code, message: expect.any(String), ...more },
});

export const invalid = (field: string) =>
  refusal(422, 'invalid', { message: expect.stringMatching(`^${field}: `) });

import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { expense, onShift, photo } from '../../e2e/support/wire/bodies';
import {
  arrivals,
  bearer,
  JPEG,
  refusal,
  standIn,
  useStandIn,
  type Headers,
} from '../../e2e/support/wire/client';

useStandIn();

const MB = 1024 * 1024;
const TOO_LARGE = refusal(413, 'too_large');

/** One connection, kept alive as a phone keeps it. */
let agent: Agent;
let token: Headers;

beforeEach(async () => {
  agent = new Agent({ keepAlive: true, maxSockets: 1 });
  await onShift();
  token = await bearer('courier');
});
afterEach(() => agent.destroy());

function post(path: string, headers: Headers) {
  const outgoing = request(`${standIn().url}/api${path}`, {
    agent,
    method: 'POST',
    headers: { ...token, 'Idempotency-Key': 'key', ...headers },
  });
  const answer = once(outgoing, 'response').then(async ([incoming]: IncomingMessage[]) => ({
    status: incoming?.statusCode,
    body: incoming && (await json(incoming)),
  }));
  return { outgoing, answer };
}

const expenseOf = (bytes: number) => new Response(JSON.stringify(expense()).padEnd(bytes));

function photoOf(bytes: number) {
  const content = new Uint8Array(bytes);
  content.set(JPEG);
  return new Response(photo(content));
}

describe.each([
  ['of declared length', (bytes: number) => ({ 'Content-Length': String(bytes) })],
  ['sent in chunks', () => ({ 'Transfer-Encoding': 'chunked' })],
])('a body %s', (_, framing) => {
  async function send(path: string, encoded: Response) {
    const bytes = Buffer.from(await encoded.arrayBuffer());
    const type = { 'Content-Type': encoded.headers.get('Content-Type') ?? '' };
    const { outgoing, answer } = post(path, { ...type, ...framing(bytes.length) });
    // Some clients read no answer until all is written, so the stand-in has to take it all.
    await once(outgoing.end(bytes), 'finish');
    return answer;
  }

  test.each([
    ['/expenses', MB + 1, MB, expenseOf],
    ['/expenses', 20 * MB, MB, expenseOf],
    ['/media', 10 * MB + 1, 10 * MB, photoOf],
    ['/media', 20 * MB, 10 * MB, photoOf],
  ])(
    'to %s is a 413 at %i bytes, and the connection then takes %i',
    async (path, over, most, bodyOf) => {
      expect(await send(path, bodyOf(over))).toEqual(TOO_LARGE);
      expect(await arrivals()).toMatchObject({ expenses: [], photos: [] });
      expect((await send(path, bodyOf(most))).status).toBe(200);
    },
  );

  test.each([
    ['/auth/sign-in', 2 * MB],
    ['/media', 11 * MB],
  ])('to %s is refused without waiting for its end', async (path, bytes) => {
    const { outgoing, answer } = post(path, framing(100 * MB));
    outgoing.write(Buffer.alloc(bytes));
    expect(await answer).toEqual(TOO_LARGE);
  });
});

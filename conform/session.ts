import { randomUUID } from 'node:crypto';
import { endpoints } from '../src/utils/api/endpoints';
import type { User } from '../src/utils/domain/model';
import { CannotCheck, createCaller, type Caller } from './caller';
import { isUnauthorised, refusalOf } from './explain';
import type { Findings } from './findings';
import type { Account } from './settings';

export interface Session {
  user: User;
  call: Caller;
  findings: Findings;
}

export const readRoute = (call: Caller) =>
  call(endpoints.listShipments, { query: { scope: 'today' } });

export const readBatches = (call: Caller) =>
  call(endpoints.listBatches, { query: { state: 'open' } });

export const lookUp = (call: Caller, trackingNumber: string) =>
  call(endpoints.findShipment, { params: { trackingNumber } });

export const unknownNumber = () => `CONFORM${randomUUID().slice(0, 8).toUpperCase()}`;

/** Signs in and checks the guards. Undefined if the app could not read the session. */
export async function signIn(
  apiUrl: string,
  { role, ...body }: Account,
  findings: Findings,
): Promise<Session | undefined> {
  const anyone = createCaller(apiUrl);
  findings.keepSecret(body.password);
  const result = await anyone(endpoints.signIn, { body });
  if (isUnauthorised(result)) {
    const why =
      result.status === 403
        ? 'The account is disabled.'
        : 'The company code, email or password is wrong.';
    throw new CannotCheck(
      `Cannot sign in as ${body.email} of "${body.companyCode}". ${why} --help tells how to name test accounts.`,
    );
  }
  const isPage =
    !result.ok && result.failure.type === 'transient' && result.failure.fault === 'garbled';
  if (isPage || result.status === 404 || result.status >= 502) {
    throw new CannotCheck(
      `${findings.explain(result)} Is ${apiUrl} the API's own address, with no login page before it? It often ends in /api.`,
    );
  }
  if (!findings.requireSuccess('Signing in gives a token and the user', result)) return undefined;

  const { token, user } = result.data;
  findings.keepSecret(token);
  if (user.role !== role)
    throw new CannotCheck(`${body.email} was named as the ${role}, but has the role ${user.role}.`);

  const wrong = await anyone(endpoints.signIn, { body: { ...body, password: randomUUID() } });
  findings.requireRefusal('A wrong password is a 401', wrong, isUnauthorised(wrong));

  const [readOwn, readOthers] =
    role === 'courier' ? [readRoute, readBatches] : [readBatches, readRoute];
  for (const stranger of [anyone, createCaller(apiUrl, 'expired')]) {
    const read = await readOwn(stranger);
    findings.requireRefusal('A missing or expired token is a 401', read, isUnauthorised(read));
  }
  const call = createCaller(apiUrl, token);
  findings.option('roles', refusalOf(await readOthers(call))?.status === 403);
  return { user, call, findings };
}

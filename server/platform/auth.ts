import type { BodyOf, endpoints } from '../../src/utils/api/endpoints';
import type { Role, User } from '../../src/utils/domain/model';
import { Refusal } from './refusal';
import type { Account, Platform } from './state';

const tidy = (text: string) => text.trim().toLowerCase();

function enabled({ disabled, user }: Account): User {
  if (disabled) throw new Refusal(403, 'account_disabled', 'This account is disabled.');
  return user;
}

export function signIn(platform: Platform, given: BodyOf<typeof endpoints.signIn>) {
  const account = platform.accounts.find(
    ({ companyCode, email, password }) =>
      companyCode === tidy(given.companyCode) &&
      email === tidy(given.email) &&
      password === given.password,
  );
  if (!account) throw new Refusal(401, 'wrong_credentials', 'Wrong company, email or password.');
  const user = enabled(account);
  const token = platform.newId();
  platform.tokens.set(token, account);
  return { token, user };
}

export function authenticate(platform: Platform, authorization = ''): User {
  const account = platform.tokens.get(/^Bearer (.+)$/i.exec(authorization)?.[1] ?? '');
  if (!account) throw new Refusal(401, 'unauthorised', 'The token is missing or has expired.');
  return enabled(account);
}

export function requireRole({ role }: User, allowed: readonly Role[]): void {
  if (!allowed.includes(role))
    throw new Refusal(403, 'forbidden', `This route is not for ${role}s.`);
}

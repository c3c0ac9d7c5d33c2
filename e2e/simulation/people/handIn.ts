import { insist } from '../ledger/violation';
import { MINUTE, SECOND } from '../world/world';
import type { Post } from './gestures';

const PATIENCE = 40 * MINUTE;

/** Whoever holds the phone goes first, so that nothing is put right by a fresh sign-in. */
export function holderFirst<Ledger>(
  { phone, ledgers }: Post & { ledgers: readonly Ledger[] },
  userOf: (ledger: Ledger) => string,
) {
  const holder = phone.app?.store.getState().session.account?.user.id;
  const isHolder = (ledger: Ledger) => Number(userOf(ledger) === holder);
  return [...ledgers].sort((a, b) => isHolder(b) - isHolder(a));
}

/** Takes steps until one says that this user has handed everything in. */
export async function handIn(
  { world }: Post,
  user: string,
  step: () => Promise<boolean | undefined>,
) {
  const deadline = world.now + PATIENCE;
  let done;
  while (!done) {
    insist(world.now < deadline, () => `${user} cannot finish, though faults stopped`);
    done = await step();
    await world.sleep(SECOND);
  }
}

import type { State } from '../makeStore';
import { ownerOf } from '../persist/keys';

export const selectUser = (state: State) => state.session.account?.user;

export function selectOwner(state: State): string | undefined {
  const user = selectUser(state);
  return user && ownerOf(user);
}

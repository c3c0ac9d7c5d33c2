import type { Device } from '../../utils/device/types';
import type { Action } from '../../utils/domain/queue/action';
import { storedAction } from './format';
import { keys } from './keys';
import { pack, unpack } from './values';

/** An unreadable action stays under its key, and its place in the order is never given out again. */
export async function loadActions({ storage }: Device, owner: string, allKeys: string[]) {
  const prefix = keys.actions(owner);
  const own = allKeys.filter((key) => key.startsWith(prefix));
  const values = await storage.getMany(own);
  const actions: Action[] = own.flatMap((key) => unpack(storedAction, values[key]) ?? []);
  return {
    actions,
    lastSeq: own.reduce((last, key) => Math.max(last, Number(key.slice(prefix.length)) || 0), 0),
    unreadable: own.length - actions.length,
  };
}

/** One key each, so that saving costs the same however long the queue or the route. */
export const storeActions = ({ storage }: Device, owner: string, actions: Action[]) =>
  storage.setMany(
    Object.fromEntries(
      actions.map((action) => [keys.action(owner, action.seq), pack(storedAction, action)]),
    ),
  );

export const deleteActions = ({ storage }: Device, owner: string, actions: Action[]) =>
  storage.removeMany(actions.map(({ seq }) => keys.action(owner, seq)));

import type { Device } from '../../utils/device/types';
import type { Action } from '../../utils/domain/queue/action';
import { storedAction, storedScanAction } from './format';
import { keys } from './keys';
import { keysUnder, pack, unpack, type Entries } from './values';

/** A damaged action stays under its key until the user has been told, and so keeps its place. */
export async function loadActions({ storage }: Device, owner: string, allKeys: string[]) {
  const prefix = keys.actions(owner);
  const own = keysUnder(prefix, allKeys);
  const values = await storage.getMany(own);
  const actions: Action[] = [];
  const damagedKeys: string[] = [];
  for (const key of own) {
    const text = values[key];
    // Quotes in a user's text are escaped, so only a scan holds these characters.
    const isScan = text?.includes('"kind":"receive"');
    const action = isScan ? unpack(storedScanAction, text) : unpack(storedAction, text);
    if (!action) damagedKeys.push(key);
    else if (action.kind !== 'recordOutcome') actions.push(action);
    else actions.push({ ...action, payload: { ...action.payload, id: action.id } });
  }
  return {
    actions: actions.sort((a, b) => a.seq - b.seq),
    lastSeq: own.reduce((last, key) => Math.max(last, Number(key.slice(prefix.length)) || 0), 0),
    damagedKeys,
  };
}

/** One key each, so that saving costs the same however long the queue or the route. */
export const actionEntries = (owner: string, actions: readonly Action[]): Entries =>
  Object.fromEntries(
    actions.map((action) => [keys.action(owner, action.seq), pack(storedAction, action)]),
  );

export const actionKeys = (owner: string, actions: readonly Action[]) =>
  actions.map(({ seq }) => keys.action(owner, seq));

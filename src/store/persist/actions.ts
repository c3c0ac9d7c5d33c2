import type { Action } from '../../utils/domain/queue/action';
import type { BundledDevice } from './bundledStorage';
import { storedAction, storedScanAction } from './format';
import { keys } from './keys';
import { fieldOf } from './pattern';
import { pack, type Entries } from './values';

function checkAction(json: unknown): Action {
  const isScan = fieldOf(fieldOf(json, 'data'), 'kind') === 'receive';
  const action = (isScan ? storedScanAction : storedAction).parse(json).data;
  if (action.kind !== 'recordOutcome') return action;
  return { ...action, payload: { ...action.payload, id: action.id } };
}

/** A damaged action stays under its key until the user has been told, and so keeps its place. */
export async function loadActions({ storage }: BundledDevice, owner: string, allKeys: string[]) {
  const prefix = keys.actions(owner);
  const { keys: own, values, damaged } = await storage.readUnder(prefix, allKeys, checkAction);
  return {
    actions: values.sort((a, b) => a.seq - b.seq),
    lastSeq: own.reduce((last, key) => Math.max(last, Number(key.slice(prefix.length)) || 0), 0),
    damagedKeys: Object.keys(damaged),
  };
}

/** One key each, so that saving costs the same however long the queue or the route. */
export const actionEntries = (owner: string, actions: readonly Action[]): Entries =>
  Object.fromEntries(
    actions.map((action) => [keys.action(owner, action.seq), pack(storedAction, action)]),
  );

export const actionKeys = (owner: string, actions: readonly Action[]) =>
  actions.map(({ seq }) => keys.action(owner, seq));

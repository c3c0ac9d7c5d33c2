import * as z from 'zod';
import type { Device, Unsubscribe } from '../../utils/device/types';
import { logEntries, onReport, reportAs, restoreLog } from '../../utils/report';
import { stored } from './format';
import { keys } from './keys';
import { pack, unpack } from './values';

/** `restoreLog` checks each entry, so that a damaged one costs only itself. */
const storedLog = stored(z.unknown());

/** Carries the error log through restarts, until the returned function is called. */
export function keepLog({ storage }: Device): Unsubscribe {
  let isRestored = false;

  async function restore() {
    if (isRestored) return;
    const values = await storage.getMany([keys.log]);
    restoreLog(unpack(storedLog, values[keys.log]));
    isRestored = true;
  }

  async function store() {
    await restore();
    await storage.setMany({ [keys.log]: pack(storedLog, logEntries()) });
  }

  // Each kind is stored once, so neither a repeating fault nor a failing write keeps the disk busy.
  const kinds = new Set<string>();
  let latest = restore().catch(reportAs('log.read'));
  return onReport(({ place, cause }) => {
    const kind = `${place}: ${cause}`;
    if (kinds.has(kind)) return;
    kinds.add(kind);
    latest = latest.then(store).catch(reportAs('log.write'));
  });
}

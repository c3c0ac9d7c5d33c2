import { useCallback, useEffect, useState } from 'react';
import { RUN_HEADER, type Desk } from '../../server/demo/protocol';
import { report } from '../../src/utils/report';
import { enterRun } from '../demo/controls';
import { readDesk } from './standIn';

const READ_EVERY_MS = 1000;
const EMPTY: Desk = { shipments: [], labels: [], batchIds: [], arrivals: [] };

/** Keeps reading the office's desk. `refresh` reads it at once. */
export function useDesk() {
  const [reading, setReading] = useState({ desk: EMPTY, run: '', isUnreachable: false });
  const [refreshes, setRefreshes] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    async function read() {
      try {
        const response = await readDesk();
        const desk = (await response.json()) as Desk;
        const run = response.headers.get(RUN_HEADER) ?? '';
        if (!isCurrent) return;
        enterRun(run);
        setReading({ desk, run, isUnreachable: false });
      } catch (error) {
        report('demo.desk', error);
        setReading((last) => ({ ...last, isUnreachable: true }));
      }
      setTimeout(() => isCurrent && read(), READ_EVERY_MS);
    }
    void read();
    return () => void (isCurrent = false);
  }, [refreshes]);

  return { ...reading, refresh: useCallback(() => setRefreshes((count) => count + 1), []) };
}

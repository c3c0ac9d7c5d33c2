import { count } from './count';

export const van = {
  van: {
    title: 'Van check',
    offer: 'Scan the parcels as you load them',
    counts: { found: 'Loaded', missing: 'Missing', extra: 'Not mine' },
    none: {
      found: 'Nothing scanned yet',
      missing: 'Nothing is missing',
      extra: 'No stray parcels',
    },
    lastLoaded: 'All loaded',
    loaded: (loaded: number, all: number) => `${loaded} of ${all} loaded`,
    missing: (n: number) => `${n} missing`,
    notMine: (n: number) => `${n} not mine`,
    recordedAs: (status: string) => `Recorded as: ${status}`,
    lookUp: 'Look it up',
    restart: 'Start again',
    again: 'Start again',
    restartTitle: 'Start the check again?',
    restartBody: (n: number) =>
      `This clears ${count(n, 'scan', 'scans')}. Your shipments stay as they are.`,
  },
  goodsBack: {
    title: (n: number) => `Back to the warehouse (${n})`,
    reminder: (n: number) => `${count(n, 'item goes', 'items go')} back to the warehouse.`,
    withdrawn: 'Withdrawn by the office',
    takenBack: 'Taken back',
  },
};

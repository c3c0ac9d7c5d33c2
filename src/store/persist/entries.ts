import type { Amendment } from '../../utils/domain/courier/books';
import type { Change } from '../../utils/domain/courier/changes';
import type { PastDay } from '../../utils/domain/courier/history';
import type { Plan } from '../../utils/domain/courier/plan/plan';
import type { Records } from '../../utils/domain/model';
import { actionEntries } from './actions';
import { changeEntries, pastDayEntries } from './history';
import { planEntries } from './plan';
import { recordEntries } from './records';
import type { Entries } from './values';

/** What goes to the disk in one transaction. */
export type Write = Amendment & { records?: Records; plan?: Plan };

interface OnDisk {
  days: readonly PastDay[];
  changes: Change[];
  records: Records | null;
  plan: Plan;
}

export function entriesOf(owner: string, write: Write, before: OnDisk): Entries {
  const { actions = [], days = [], changes, records, plan } = write;
  const filed = (id: string) => before.days.find((day) => day.id === id);
  return Object.assign(
    actionEntries(owner, actions),
    ...days.map((day) => pastDayEntries(owner, day, filed(day.id))),
    changes && changeEntries(owner, changes, before.changes),
    records && recordEntries(owner, records, before.records),
    plan && planEntries(owner, plan, before.plan),
  );
}

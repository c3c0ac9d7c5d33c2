import type { State } from '../../../src/store/makeStore';
import {
  selectIntakeCount,
  selectProgress,
  selectResultProgress,
} from '../../../src/store/selectors/intake';
import { selectActions, selectQueue } from '../../../src/store/selectors/outbox';
import {
  selectClearable,
  selectRowGroups,
  selectRows,
} from '../../../src/store/selectors/runningList';
import { isLocked, isUnited } from '../../../src/utils/domain/warehouse/intake';
import { numberOf, stateOf } from '../../../src/utils/domain/warehouse/runningList';
import { readSession } from '../screen';

/** What an operator's screens would show. */
export const readScreen = (state: State) => ({
  ...readSession(state),
  actions: selectActions(state),
  queue: selectQueue(state),
  rows: selectRows(state).map((row) => ({
    id: row.id,
    number: numberOf(row),
    state: stateOf(row),
  })),
  rowGroups: selectRowGroups(state),
  clearable: selectClearable(state),
  batches: selectProgress(state).map(({ intake, count: progress }) => ({
    progress,
    id: intake.batch.id,
    isLocked: isLocked(intake),
    isClosedElsewhere: intake.isClosedElsewhere,
    ...selectIntakeCount(state, intake.batch.id),
  })),
  results: selectResultProgress(state).map(({ intake, count }) => ({
    id: intake.batch.id,
    isUnited: isUnited(intake),
    ...count,
  })),
});

export type Screen = ReturnType<typeof readScreen>;

export type BatchView = Screen['batches'][number];

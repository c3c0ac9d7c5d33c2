import type { Action } from './action.ts';
import { subjectOf } from './kinds.ts';

/**
 * Stored with a draft, so that a launch can tell whether its form was saved: it was if one of its
 * subjects has a new action. Ids are compared, since a correction reuses the sequence number of the
 * action that it corrects.
 */
export interface SaveMark {
  /** What the form's Save would act on. */
  subjects: string[];
  /** The ids of this phone's earlier actions on them. */
  earlier: string[];
}

const ownIdsOn = (subjects: string[], actions: readonly Action[]) =>
  actions.filter((one) => !one.adopted && subjects.includes(subjectOf(one))).map(({ id }) => id);

export const markBeforeSave = (subjects: string[], actions: readonly Action[]): SaveMark => ({
  subjects,
  earlier: ownIdsOn(subjects, actions),
});

export const isSavedSince = ({ subjects, earlier }: SaveMark, actions: readonly Action[]) =>
  ownIdsOn(subjects, actions).some((id) => !earlier.includes(id));

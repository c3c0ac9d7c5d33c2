import { markBeforeSave } from '../../utils/domain/queue/saveMark';
import { isoTime } from '../../utils/domain/time';
import type { Thunk } from '../makeStore';
import type { Form, FormKind, StoredDraft } from '../persist/format/draft';
import { selectDay } from '../selectors/day';
import type { FormState } from '../selectors/draft';
import { selectActions } from '../selectors/outbox';
import { draftChanged, draftDropped } from '../slices/draft';

/** The navigator's stack, whose last screen is in front. */
type Stack = readonly { key: string; name: string; params?: object }[];

const keep =
  (stack: Stack, form?: Form): Thunk =>
  (dispatch, _getState, { device }) => {
    const screens = stack.map(({ key, name, params }) => ({ key, name, params: { ...params } }));
    const draft: StoredDraft = { screens, form, keptAt: isoTime(device.clock.now()) };
    dispatch(draftChanged(draft));
  };

/** `subjects` are those that the form's Save would act on. */
export const keepForm =
  <Kind extends FormKind>(stack: Stack, form: FormState<Kind>, subjects: string[]): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const before = state.draft.current?.form;
    if (before?.entered === form.entered) return;
    const mark = markBeforeSave(subjects, selectActions(state));
    const workDayId = before ? before.workDayId : selectDay(state).workDay?.id;
    dispatch(keep(stack, { ...form, mark, workDayId } as Form));
  };

/** Keeps the stack alone, so that a launch returns to a screen with nothing entered. */
export const keepPlace =
  (stack: Stack): Thunk =>
  (dispatch, getState) => {
    if (!getState().draft.current?.form) dispatch(keep(stack));
  };

export const dropForm = (): Thunk => (dispatch, getState) => {
  if (getState().draft.current?.form) dispatch(draftDropped());
};

/** Drops the draft once its screen has left the stack. */
export const followStack =
  (stack: Stack): Thunk =>
  (dispatch, getState) => {
    const own = getState().draft.current?.screens.at(-1);
    if (own && !stack.some(({ key }) => key === own.key)) dispatch(draftDropped());
  };

import type { State } from '../makeStore';
import type { FormKind, FormValues } from '../persist/format/draft';
import { selectDay } from './day';

/** A form's value as it opened, and as it is now. */
export interface FormState<Kind extends FormKind> {
  kind: Kind;
  opened: FormValues[Kind];
  entered: FormValues[Kind];
}

const isOfKind = <Kind extends FormKind>(
  form: { kind: FormKind },
  kind: Kind,
): form is FormState<Kind> => form.kind === kind;

/** The draft's form, if it is of this kind and on this screen. */
export function selectForm<Kind extends FormKind>(
  state: State,
  kind: Kind,
  screenKey: string,
): FormState<Kind> | undefined {
  const { screens, form } = state.draft.current ?? {};
  return form && screens?.at(-1)?.key === screenKey && isOfKind(form, kind) ? form : undefined;
}

/** Whether the day in which the form was begun has ended, and whether another has opened since. */
export function selectDraftDay(state: State): 'same' | 'ended' | 'another' {
  const [begunIn, workDay] = [state.draft.current?.form?.workDayId, selectDay(state).workDay];
  if (begunIn === undefined || begunIn === workDay?.id) return 'same';
  return workDay ? 'another' : 'ended';
}

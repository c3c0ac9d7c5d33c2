import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { dropForm, keepForm } from '../../../store/commands/draft';
import { useAppDispatch, useAppStore } from '../../../store/hooks';
import type { FormKind, FormValues } from '../../../store/persist/format/draft';
import { selectForm } from '../../../store/selectors/draft';
import { useAppNavigation } from '../navigation';

/** What this screen's form held when the app was killed, if it has just come back. */
export function useRestored<Kind extends FormKind>(kind: Kind) {
  const store = useAppStore();
  const { key } = useRoute();
  const [restored] = useState(() => selectForm(store.getState(), kind, key));
  return restored;
}

/**
 * A form's state: what is entered in it, and what it opened with. Both survive a kill from the first
 * entry until the form is saved or its leave guard lets it go. Unmounting drops nothing, since
 * Android also unmounts an app that is only out of sight.
 */
export function useDraft<Kind extends FormKind>(
  kind: Kind,
  open: () => FormValues[Kind],
  subjectsOf: (entered: FormValues[Kind]) => string[],
) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const restored = useRestored(kind);
  const [opened] = useState(() => restored?.opened ?? open());
  const [entered, setEntered] = useState(restored?.entered ?? opened);
  const isChanged = !shallowEqual(entered, opened);

  const keep = useEffectEvent(() =>
    dispatch(
      isChanged
        ? keepForm(navigation.getState().routes, { kind, opened, entered }, subjectsOf(entered))
        : dropForm(),
    ),
  );
  useEffect(() => keep(), [entered]);

  const change = (changes: Partial<FormValues[Kind]>) =>
    setEntered((before) => ({ ...before, ...changes }));
  return { draft: entered, opened, isChanged, change, setDraft: setEntered };
}

import { CheckField } from '../../../components/form/CheckField';
import { takesItemBack } from '../../../utils/domain/courier/outcome';
import type { SheetLine } from '../../../utils/domain/courier/outcomeDraft';
import { useMessages } from '../../../utils/i18n';
import type { OutcomeForm } from './useOutcomeForm';

export function TakeBack({ line, form }: { line: SheetLine; form: OutcomeForm }) {
  const t = useMessages();
  if (!takesItemBack(line.parcel)) return null;
  return (
    <CheckField
      {...form.problemOf('takenBack', line)}
      label={t.outcome.takenBack}
      detail={line.parcel.takeBackNote}
      checked={line.takenBack}
      onChange={(takenBack) => form.changeLine(line, { takenBack })}
    />
  );
}

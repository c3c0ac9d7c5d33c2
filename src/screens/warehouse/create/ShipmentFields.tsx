import { useState } from 'react';
import { Field, type FieldProps } from '../../../components/form/Field';
import type { InputHandle } from '../../../components/form/Input';
import { MoneyField } from '../../../components/form/MoneyField';
import { NUMBER_INPUT } from '../../../components/form/NumberEntry';
import { EMPTY_DRAFT, type ShipmentDraft } from '../../../utils/domain/warehouse/shipmentForm';
import { useMessages } from '../../../utils/i18n';
import type { ShipmentForm } from './useShipmentForm';

type Name = keyof ShipmentDraft;

const NAMES = Object.keys(EMPTY_DRAFT) as Name[];
const OPTIONAL: Name[] = ['codAmount', 'senderName', 'trackingNumber'];
// The phone would offer the operator's own name and address, and "correct" local ones.
const WORDS = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;

interface Props {
  form: ShipmentForm;
  /** A label has filled the form, so an empty field is worth a second look. */
  isFromLabel: boolean;
  onFocus: (name: Name) => void;
}

export function ShipmentFields({ form: { draft, problems, change }, isFromLabel, onFocus }: Props) {
  const t = useMessages();
  const [inputs] = useState(() => new Map<Name, InputHandle | null>());

  function field(name: Name): FieldProps {
    const label = t.create.fields[name];
    const next = NAMES[NAMES.indexOf(name) + 1];
    return {
      ...problems.of(name),
      ...(next && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => inputs.get(next)?.focus(),
      }),
      ref: (input) => void inputs.set(name, input),
      label: OPTIONAL.includes(name) ? t.form.optional(label) : label,
      hint: isFromLabel && !draft[name] ? t.create.notRead : undefined,
      value: draft[name],
      onChangeText: (text) => change(name, text),
      onFocus: () => onFocus(name),
    };
  }

  return (
    <>
      <Field {...field('recipientName')} {...WORDS} />
      <Field {...field('recipientPhone')} inputMode="tel" autoComplete="off" />
      <Field {...field('address')} {...WORDS} />
      <Field {...field('city')} {...WORDS} />
      <MoneyField {...field('codAmount')} />
      <Field {...field('senderName')} {...WORDS} />
      <Field {...field('trackingNumber')} {...NUMBER_INPUT} placeholder={t.create.noNumber} />
    </>
  );
}

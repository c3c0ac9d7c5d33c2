import { useState } from 'react';
import { Field, type FieldProps } from '../../../components/form/Field';
import type { InputHandle } from '../../../components/form/Input';
import { MoneyField } from '../../../components/form/MoneyField';
import { NUMBER_INPUT } from '../../../components/form/NumberEntry';
import { readDestination, type ShipmentDraft } from '../../../utils/domain/warehouse/shipmentForm';
import { useMessages } from '../../../utils/i18n';
import { NumberQuestion, type Answers } from './NumberQuestion';
import type { ShipmentForm } from './useShipmentForm';

type Name = keyof ShipmentDraft;

const NAMES: Name[] = [
  'trackingNumber',
  'recipientName',
  'recipientPhone',
  'address',
  'city',
  'codAmount',
  'senderName',
];
const OPTIONAL: Name[] = ['codAmount', 'senderName', 'trackingNumber'];
// The phone would offer the operator's own name and address, and "correct" local ones.
const WORDS = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;

interface Props {
  form: ShipmentForm;
  /** A label has filled the form, so an empty field is worth a second look. */
  isFromLabel: boolean;
  answers: Answers;
  onFocus: (name: Name) => void;
}

export function ShipmentFields({ form, isFromLabel, answers, onFocus }: Props) {
  const { draft, problems, change } = form;
  const t = useMessages();
  const [inputs] = useState(() => new Map<Name, InputHandle | null>());
  const { moved, address } = readDestination(draft);
  const hints: Partial<Record<Name, string | false>> = {
    trackingNumber: form.isNumberPrinted && t.create.number.fromPrint,
    address: moved && address && t.create.savedAs(address),
    city: moved && t.create.movedToAddress(moved),
  };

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
      hint: hints[name] || (isFromLabel && !draft[name] ? t.create.notRead : undefined),
      value: draft[name],
      onChangeText: (text) => change(name, text),
      onFocus: () => onFocus(name),
    };
  }

  return (
    <>
      <Field
        {...field('trackingNumber')}
        {...NUMBER_INPUT}
        {...(form.numberError && { error: form.numberError, attention: form.attention })}
        {...(form.question ? { hint: undefined } : { placeholder: t.create.noNumber })}
      />
      <NumberQuestion form={form} {...answers} />
      <Field {...field('recipientName')} {...WORDS} />
      <Field {...field('recipientPhone')} inputMode="tel" autoComplete="off" />
      <Field {...field('address')} {...WORDS} />
      <Field {...field('city')} {...WORDS} />
      <MoneyField {...field('codAmount')} />
      <Field {...field('senderName')} {...WORDS} />
    </>
  );
}

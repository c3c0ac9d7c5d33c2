import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useProblems } from '../../../components/form/useProblems';
import { newSubjectId } from '../../../store/commands/enqueue';
import { useAppStore } from '../../../store/hooks';
import { selectRefused } from '../../../store/selectors/outbox';
import { shipmentSubject } from '../../../utils/domain/queue/kinds';
import type { ShipmentDetails } from '../../../utils/domain/model';
import { formatPhone } from '../../../utils/domain/phone';
import {
  EMPTY_DRAFT,
  readShipmentDraft,
  type ShipmentDraft,
  type ShipmentProblems,
} from '../../../utils/domain/warehouse/shipmentForm';
import { spellingOf } from '../../../utils/domain/warehouse/runningList';
import { useMessages, type Messages } from '../../../utils/i18n';
import type { Routes } from '../../shared/navigation';
import type { LabelReading } from './useLabelReading';
import { useFaultText } from '../../shared/useFaultText';

/** The fields that are known, as the operator would have typed them. */
function asTyped(t: Messages, details: Partial<ShipmentDetails>): Partial<ShipmentDraft> {
  const { recipientPhone, codAmount } = details;
  const texts = {
    ...details,
    recipientPhone: recipientPhone && formatPhone(recipientPhone),
    codAmount: codAmount === undefined ? undefined : t.amount(codAmount),
  };
  return Object.fromEntries(
    Object.entries(texts).filter(([name, text]) => name in EMPTY_DRAFT && text),
  );
}

function wordProblems(t: Messages, found: ShipmentProblems) {
  const wordings = {
    invalid: t.create.badPhone,
    unknown: t.create.unknownCity,
    tooLong: t.create.lineTooLong,
  };
  const word = (name: keyof typeof t.create.missing) => {
    const problem = found[name];
    return problem === 'required' ? t.create.missing[name] : problem && wordings[problem];
  };
  return {
    recipientName: word('recipientName'),
    recipientPhone: word('recipientPhone'),
    address: word('address'),
    city: word('city'),
    codAmount: found.codAmount && t.moneyProblem[found.codAmount],
    senderName: found.senderName && t.create.lineTooLong,
    trackingNumber: found.trackingNumber && t.create.numberTooLong,
  };
}

/** The draft of a new shipment, or of the refused one with this id, and what is wrong with it. */
export function useShipmentForm(params: Routes['CreateShipment'], reading: LabelReading | null) {
  const t = useMessages();
  const store = useAppStore();
  const faultText = useFaultText();
  const [opened] = useState(() => {
    const id = params.id ?? store.dispatch(newSubjectId());
    const refused = selectRefused(store.getState(), shipmentSubject(id));
    const entered =
      refused?.kind === 'createShipment'
        ? { ...refused.payload, trackingNumber: spellingOf(refused) }
        : {};
    return {
      id,
      refused,
      draft: { ...EMPTY_DRAFT, ...asTyped(t, entered) },
      // What was scanned or checked before counts as typed. A refused number is open to a new photo.
      given: asTyped(t, { ...entered, trackingNumber: params.trackingNumber }),
    };
  });
  const [typed, setTyped] = useState(opened.given);

  const read = asTyped(t, { ...reading?.fields, trackingNumber: reading?.trackingNumber });
  // What the operator typed outranks the label, also when the reading ends later.
  const draft = { ...opened.draft, ...read, ...typed };
  const checked = readShipmentDraft(draft);
  const problems = useProblems(wordProblems(t, 'problems' in checked ? checked.problems : {}));

  return {
    id: opened.id,
    refusal: faultText(opened.refused),
    draft,
    problems,
    /** Undefined while anything is wrong. The number keeps its spelling. */
    details:
      'details' in checked
        ? { ...checked.details, trackingNumber: draft.trackingNumber }
        : undefined,
    isTouched: !shallowEqual(draft, { ...opened.draft, ...opened.given }),
    change: (name: keyof ShipmentDraft, text: string) =>
      setTyped((before) => ({ ...before, [name]: text })),
  };
}

export type ShipmentForm = ReturnType<typeof useShipmentForm>;

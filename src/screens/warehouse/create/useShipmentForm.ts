import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useProblems } from '../../../components/form/useProblems';
import { newSubjectId } from '../../../store/commands/enqueue';
import { useAppStore } from '../../../store/hooks';
import { selectRefused } from '../../../store/selectors/outbox';
import type { Action } from '../../../utils/domain/queue/action';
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
import { useDraft } from '../../shared/form/useDraft';
import { useKeptPhoto } from '../../shared/form/useKeptPhoto';
import type { Routes } from '../../shared/navigation';
import { useFaultText } from '../../shared/useFaultText';
import { useLabelReading } from './useLabelReading';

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

/** Empty for a new shipment. */
function refusedDetails(refused: Action | undefined): Partial<ShipmentDetails> {
  return refused?.kind === 'createShipment'
    ? { ...refused.payload, trackingNumber: spellingOf(refused) }
    : {};
}

/** The draft of a new shipment, or of the refused one with this id, and what is wrong with it. */
export function useShipmentForm(params: Routes['CreateShipment']) {
  const t = useMessages();
  const store = useAppStore();
  const faultText = useFaultText();
  const [refused] = useState(() =>
    params.id ? selectRefused(store.getState(), shipmentSubject(params.id)) : undefined,
  );
  const {
    draft: entered,
    opened,
    change,
    setDraft,
  } = useDraft(
    'shipment',
    () => ({
      id: params.id ?? store.dispatch(newSubjectId()),
      // What was scanned or checked before counts as typed. A refused number is open to a new photo.
      typed: asTyped(t, { ...refusedDetails(refused), trackingNumber: params.trackingNumber }),
      photoId: null,
    }),
    ({ id }) => [shipmentSubject(id)],
  );
  const photo = useKeptPhoto(entered.photoId, (photoId) => change({ photoId }));
  const reading = useLabelReading(photo.uri);

  const blank = { ...EMPTY_DRAFT, ...asTyped(t, refusedDetails(refused)) };
  const read = asTyped(t, { ...reading?.fields, trackingNumber: reading?.trackingNumber });
  // What the operator typed outranks the label, also when the reading ends later.
  const draft = { ...blank, ...read, ...entered.typed };
  const checked = readShipmentDraft(draft);
  const problems = useProblems(wordProblems(t, 'problems' in checked ? checked.problems : {}));

  return {
    id: opened.id,
    refusal: faultText(refused),
    photo,
    reading,
    draft,
    problems,
    /** Undefined while anything is wrong. The number keeps its spelling. */
    details:
      'details' in checked
        ? { ...checked.details, trackingNumber: draft.trackingNumber }
        : undefined,
    isTouched: !shallowEqual(draft, { ...blank, ...opened.typed }),
    change: (name: keyof ShipmentDraft, text: string) =>
      setDraft((before) => ({ ...before, typed: { ...before.typed, [name]: text } })),
  };
}

export type ShipmentForm = ReturnType<typeof useShipmentForm>;

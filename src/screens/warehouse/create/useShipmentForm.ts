import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useProblems } from '../../../components/form/useProblems';
import { createShipment } from '../../../store/commands/parcels';
import { useAppStore } from '../../../store/hooks';
import { selectRefused } from '../../../store/selectors/outbox';
import { shipmentSubject } from '../../../utils/domain/queue/kinds';
import { normaliseTrackingNumber } from '../../../utils/domain/tracking';
import { spellingOf } from '../../../utils/domain/warehouse/runningList';
import {
  hasFields,
  hasLostFields,
  numberQuestion,
  textsOf,
} from '../../../utils/domain/warehouse/shipmentEntry';
import {
  EMPTY_DRAFT,
  readShipmentDraft,
  type ShipmentDraft,
} from '../../../utils/domain/warehouse/shipmentForm';
import { useMessages } from '../../../utils/i18n';
import type { Routes } from '../../shared/navigation';
import { useFaultText } from '../../shared/useFaultText';
import { useSave } from '../../shared/useSave';
import { useShipmentEntry } from './useShipmentEntry';
import { wordProblems } from './words';

function useRefused(id: string | undefined) {
  const store = useAppStore();
  const [refused] = useState(() => id && selectRefused(store.getState(), shipmentSubject(id)));
  return refused && refused.kind === 'createShipment' ? refused : undefined;
}

/** The draft of a new shipment, or of the refused one with this id, and what keeps it from being saved. */
export function useShipmentForm(params: Routes['CreateShipment']) {
  const t = useMessages();
  const faultText = useFaultText();
  const { save, problem, saveError } = useSave();
  const refused = useRefused(params.id);
  const { id, entry, opened, photo, reading, edits } = useShipmentEntry(params, refused);
  const [tried, setTried] = useState({ count: 0, number: '' });
  // The reading over whose number the operator is typing. Its question must not scroll that field away.
  const [typedOver, setTypedOver] = useState<typeof reading>();

  const blank = { ...EMPTY_DRAFT, trackingNumber: (refused && spellingOf(refused)) ?? '' };
  const draft = { ...blank, ...textsOf(entry) };
  const checked = readShipmentDraft(draft);
  const problems = useProblems(wordProblems(t, 'problems' in checked ? checked.problems : {}));

  const number = normaliseTrackingNumber(draft.trackingNumber);
  const isDuplicate = refused?.lastError === 'duplicate';
  const isTaken =
    (isDuplicate && number === refused.payload.trackingNumber) ||
    (problem === 'numberTaken' && number === tried.number);
  const question = numberQuestion(entry);
  // The number keeps its spelling.
  const details =
    'details' in checked && !question && !isTaken
      ? { ...checked.details, trackingNumber: draft.trackingNumber }
      : undefined;

  async function submit(onSaved: () => void) {
    const isFromScan = params.trackingNumber !== undefined;
    if (details && (await save(createShipment(id, details, { isFromScan }), onSaved))) return;
    setTypedOver(undefined);
    setTried({ count: tried.count + 1, number: details ? number : tried.number });
    if (!details && !question && !isTaken) problems.show();
  }

  return {
    ...edits,
    change(name: keyof ShipmentDraft, text: string) {
      if (name === 'trackingNumber') setTypedOver(reading);
      edits.change(name, text);
    },
    photo,
    reading,
    draft,
    problems,
    /** Undefined while anything is wrong or unsettled. */
    details,
    submit,
    saveError: problem === 'numberTaken' ? undefined : saveError,
    refusal: isDuplicate ? undefined : faultText(refused),
    number,
    numberError: isTaken ? t.saveProblem.numberTaken : undefined,
    question,
    /** Brings the number's error or question into view: at once, and again at each refused Save. */
    attention: typedOver !== reading && tried.count + 1,
    labelNumbers: entry.label?.numbers ?? [],
    isNumberPrinted: entry.label?.source === 'print' && entry.typed.trackingNumber === undefined,
    isFromLabel: photo.uri !== null && hasFields(entry.label),
    hasLostFields: hasLostFields(entry),
    isTouched: !shallowEqual(draft, { ...blank, ...textsOf(opened) }) || hasLostFields(entry),
  };
}

export type ShipmentForm = ReturnType<typeof useShipmentForm>;

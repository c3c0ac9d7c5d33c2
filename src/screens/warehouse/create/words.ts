import type { LabelFields } from '../../../utils/domain/label';
import type { ShipmentDetails } from '../../../utils/domain/model';
import { formatPhoneField } from '../../../utils/domain/warehouse/phoneField';
import {
  EMPTY_DRAFT,
  type ShipmentDraft,
  type ShipmentProblems,
} from '../../../utils/domain/warehouse/shipmentForm';
import type { Messages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';

/** The fields that are known, but for the number, as the operator would have typed them. */
export function asTyped(
  t: Messages,
  details: Partial<ShipmentDetails> & Pick<LabelFields, 'otherPhones'>,
): Partial<ShipmentDraft> {
  const { recipientPhone, otherPhones = [], codAmount } = details;
  const texts = {
    ...details,
    recipientPhone: formatPhoneField(joined([recipientPhone, ...otherPhones])),
    codAmount: codAmount === undefined ? undefined : t.amount(codAmount),
    trackingNumber: undefined,
  };
  return Object.fromEntries(
    Object.entries(texts).filter(([name, text]) => name in EMPTY_DRAFT && text),
  );
}

/** In the order of the fields, since Save scrolls to the first. */
export function wordProblems(t: Messages, found: ShipmentProblems) {
  const wordings = {
    invalid: t.create.badPhone,
    unknown: t.create.unknownCity,
    abroad: t.create.unknownCity,
    several: t.create.severalCities,
    tooLong: t.create.lineTooLong,
  };
  const word = (name: keyof typeof t.create.missing) => {
    const problem = found[name];
    return problem === 'required' ? t.create.missing[name] : problem && wordings[problem];
  };
  return {
    trackingNumber: found.trackingNumber && t.create.numberTooLong,
    recipientName: word('recipientName'),
    recipientPhone: word('recipientPhone'),
    address: word('address'),
    city: word('city'),
    codAmount: found.codAmount && t.moneyProblem[found.codAmount],
    senderName: found.senderName && t.create.lineTooLong,
  };
}

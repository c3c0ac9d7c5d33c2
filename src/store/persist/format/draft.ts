import * as z from 'zod';
import { CASH_ANSWERS } from '../../../utils/domain/courier/reopeningDraft';
import {
  EXPENSE_CATEGORIES,
  FAILURE_REASONS,
  OUTCOMES,
  REOPEN_REASONS,
} from '../../../utils/domain/model';
import { NUMBER_SOURCES } from '../../../utils/domain/warehouse/labelNumbers';
import { stored } from '.';
import * as model from './model';

// What each form holds, as it was typed. A form that is to survive a kill starts with a schema here.

const string = z.string();
const withPhoto = z.object({ photoId: string.nullable() });

const expense = withPhoto.extend({
  id: string,
  category: z.enum(EXPENSE_CATEGORIES).nullable(),
  amount: string,
  note: string,
  /** The receipt that the platform already has stays with the expense. */
  keepsUploaded: z.boolean(),
});

const outcome = withPhoto.extend({
  outcome: z.enum(OUTCOMES),
  parcels: z.array(
    z.object({
      shipmentId: string,
      /** Enough to record a parcel that has left the route, and no phone or address. */
      opened: model.parcel.extend(
        model.shipment.pick({ handOverNote: true, takeBackNote: true, contentsNote: true }).shape,
      ),
      earlier: z.object({ paid: model.amount, onRecord: model.amount }),
      knownCod: model.amount,
      remark: string,
      isTicked: z.boolean(),
      amount: string.nullable(),
      takenBack: z.boolean(),
    }),
  ),
  reason: z.enum(FAILURE_REASONS).nullable(),
  paidWith: model.amount.nullable(),
  takenBy: string.nullable(),
  note: string,
});

const reopening = z.object({
  eventId: string,
  reason: z.enum(REOPEN_REASONS).nullable(),
  cash: z.enum(CASH_ANSWERS).nullable(),
  note: string,
});

const later = z.object({ time: string, note: string });

const texts = z.record(string, string);

const shipmentContents = z.object({
  typed: texts,
  label: z
    .object({
      fields: texts,
      numbers: z.array(string),
      source: z.enum(NUMBER_SOURCES),
      settledAs: string.optional(),
    })
    .optional(),
});

const shipment = withPhoto.extend({
  id: string,
  ...shipmentContents.shape,
  replaced: shipmentContents.optional(),
  /** The last photo whose reading is in `label`. */
  readPhotoId: string.optional(),
});

const formOf = <Kind extends string, Value extends z.ZodType>(kind: Kind, value: Value) =>
  z.object({
    kind: z.literal(kind),
    opened: value,
    entered: value,
    mark: z.object({ subjects: z.array(string), earlier: z.array(string) }),
    /** The day that was open at the first entry. */
    workDayId: string.optional(),
  });

const form = z.discriminatedUnion('kind', [
  formOf('expense', expense),
  formOf('outcome', outcome),
  formOf('reopening', reopening),
  formOf('later', later),
  formOf('shipment', shipment),
]);

const screen = z.object({
  key: string,
  name: string,
  params: z.record(string, z.unknown()).optional(),
});

const draft = z.object({
  /** From Home up to the screen that was in front. */
  screens: z.array(screen).min(1),
  /** Absent for a card that was merely open. */
  form: form.optional(),
  keptAt: string,
});

export const storedDraft = stored(draft);

/** Where the user was, and what they had entered there and not saved. */
export type StoredDraft = z.output<typeof draft>;
export type Form = z.output<typeof form>;
export type FormKind = Form['kind'];
export type FormValues = { [One in Form as One['kind']]: One['entered'] };

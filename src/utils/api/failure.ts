import type { Shipment } from '../domain/model';
import type { Fault } from '../domain/queue/action';

export type TransientFault =
  'noAnswer' | 'timeout' | 'serverError' | 'garbled' | 'unreadable' | 'tooLarge' | 'paged';

export type Failure =
  | {
      type: 'transient';
      fault: TransientFault;
      status?: number;
      /** With `unreadable`: the field's path, or the wrapper around the answer. */
      detail?: string;
      /** With `noAnswer`: what the system said, for the log. */
      cause?: string;
      retryAfterMs?: number;
    }
  | { type: 'unauthorised'; disabled: boolean }
  | {
      type: 'refused';
      fault: Fault;
      /** 0 if the request broke the contract and was never sent. */
      status: number;
      /** The platform's message or field. It may quote a recipient's data. */
      detail?: string;
      shipment?: Shipment;
    };

export type Reply<T> = { ok: true; data: T } | { ok: false; failure: Failure };

export const transient = (
  fault: TransientFault,
  facts?: { status?: number; detail?: string; cause?: string },
): Reply<never> => ({ ok: false, failure: { type: 'transient', fault, ...facts } });

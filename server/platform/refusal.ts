import type { Shipment } from '../../src/utils/domain/model';

/** An answer other than success. Thrown by a rule, and turned into the API's error body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly shipment?: Shipment,
  ) {
    super(message);
  }
}

/** Also for what exists but is someone else's, so that ids cannot be probed. */
export const notFound = (what: string) => new Refusal(404, 'not_found', `No such ${what}.`);

export const invalid = (field: string, why: string) =>
  new Refusal(422, 'invalid', `${field}: ${why}`);

export const tooLarge = (limit: string) => new Refusal(413, 'too_large', `The limit is ${limit}.`);

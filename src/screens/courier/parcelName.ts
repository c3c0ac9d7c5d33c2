import type { Parcel } from '../../utils/domain/model';
import { lastDigits } from '../../utils/domain/tracking';

/** A parcel among those of its door: its last digits, or its whole number if another ends alike. */
export function parcelName({ trackingNumber }: Parcel, door: readonly Parcel[]): string {
  const digits = lastDigits(trackingNumber);
  const alike = door.filter((one) => lastDigits(one.trackingNumber) === digits);
  return alike.length > 1 ? trackingNumber : `…${digits}`;
}

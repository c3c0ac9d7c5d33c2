import { FAILURE_REASONS } from '../../utils/domain/model';
import type { Messages } from '../../utils/i18n';

/** A reason that is not one of the app's is in the office's own words. */
export function reasonText(t: Messages, reason: string | null | undefined) {
  const known = FAILURE_REASONS.find((one) => one === reason);
  return known ? t.reason[known] : (reason ?? undefined);
}

import type { Shipment } from '../../utils/domain/model';
import type { Messages } from '../../utils/i18n';
import type { Verdict } from '../shared/scanner/useScanner';

/** Names the item, so that the operator can check it against what came in. */
export const takeBackVerdict = (
  t: Messages,
  number: string,
  { takeBackNote }: Pick<Shipment, 'takeBackNote'>,
): Verdict => ({
  kind: 'takeBack',
  title: t.receive.takeBack,
  number,
  lines: takeBackNote ? [number, takeBackNote] : undefined,
});

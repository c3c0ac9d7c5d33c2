import type { ExpenseCategory, Shipment, ShipmentStatus } from '../utils/domain/model';
import type { Messages } from '../utils/i18n';
import type { Mark } from './Chips';
import type { IconName } from './Icon';

const STATUS_LOOKS: Record<ShipmentStatus, Omit<Mark, 'label'>> = {
  created: { icon: 'file-outline', tone: 'neutral' },
  in_warehouse: { icon: 'warehouse', tone: 'neutral' },
  assigned: { icon: 'account-arrow-left-outline', tone: 'neutral' },
  out_for_delivery: { icon: 'truck-outline', tone: 'brand' },
  delivered: { icon: 'check-circle', tone: 'success' },
  failed: { icon: 'close-circle', tone: 'danger' },
  returned_to_warehouse: { icon: 'warehouse', tone: 'warning' },
};

export const statusMark = (t: Messages, status: ShipmentStatus): Mark => ({
  ...STATUS_LOOKS[status],
  label: t.status[status],
});

export function typeMarks(t: Messages, { type }: Pick<Shipment, 'type'>): Mark[] {
  if (type === 'standard') return [];
  const icon = type === 'exchange' ? 'swap-horizontal-bold' : 'arrow-u-left-top-bold';
  return [{ icon, tone: 'signal', label: t.shipment[type] }];
}

export const reopenedMark = (t: Messages): Mark => ({
  icon: 'restore',
  tone: 'brand',
  label: t.mend.reopened,
});

export const unsentMark = (t: Messages, unsent: 'waiting' | 'flagged'): Mark =>
  unsent === 'waiting'
    ? { icon: 'cloud-upload-outline', tone: 'warning', label: t.pending.waiting }
    : { icon: 'alert', tone: 'danger', label: t.pending.flagged };

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'gas-station',
  parking: 'parking',
  toll: 'boom-gate',
  other: 'dots-horizontal',
};

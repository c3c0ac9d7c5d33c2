import { formats } from '../format';
import { courier } from './courier';
import { draft } from './draft';
import { shared } from './shared';
import { warehouse } from './warehouse';

export const en = {
  ...formats({ decimal: '.', thousands: ',' }),
  ...shared,
  ...courier,
  ...warehouse,
  draft,
};

export type Messages = typeof en;

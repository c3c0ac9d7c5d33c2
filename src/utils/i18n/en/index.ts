import { formats } from '../format';
import { courier } from './courier';
import { shared } from './shared';
import { warehouse } from './warehouse';

export const en = {
  ...formats({ decimal: '.', thousands: ',' }),
  ...shared,
  ...courier,
  ...warehouse,
};

export type Messages = typeof en;

import { formats } from '../format';
import { contact } from './contact';
import { courier } from './courier';
import { create } from './create';
import { draft } from './draft';
import { door } from './door';
import { intake } from './intake';
import { lookup } from './lookup';
import { route } from './route';
import { mend } from './mend';
import { shared } from './shared';
import { van } from './van';
import { warehouse } from './warehouse';

export const en = {
  ...formats({ decimal: '.', thousands: ',' }),
  ...shared,
  ...courier,
  contact,
  ...route,
  ...door,
  ...van,
  ...warehouse,
  create,
  draft,
  intake,
  lookup,
  mend,
};

export type Messages = typeof en;

import { en as pluralOf } from 'make-plural/cardinals';

export const count = (n: number, one: string, other: string) =>
  `${n} ${pluralOf(n) === 'one' ? one : other}`;

export const actions = (n: number) => count(n, 'action', 'actions');

import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectKeptIds } from '../../../store/selectors/keptCash';
import type { Sums } from '../../../utils/domain/courier/cash';
import { useMessages } from '../../../utils/i18n';
import { allLines } from './sumLines';

interface Props {
  /** The figures that the courier approved last time, if there was one. */
  before: Sums | undefined;
  now: Sums;
  inset?: boolean;
}

export function WhatChanged({ before, now, inset }: Props) {
  const t = useMessages();
  const keptIds = useAppSelector(selectKeptIds);
  if (!before) return null;
  const earlier = allLines(t, before, keptIds);
  const changes = allLines(t, now, keptIds).flatMap(({ label, cents }, index) => {
    const was = earlier[index]?.cents ?? 0;
    return was === cents ? [] : t.settlement.lineChanged(label, t.money(was), t.money(cents));
  });
  if (changes.length === 0) return null;
  return (
    <Notice inset={inset} tone="warning" title={t.settlement.changedTitle}>
      {changes.join('\n')}
    </Notice>
  );
}

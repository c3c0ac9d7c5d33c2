import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectUnseenChanges } from '../../store/selectors/books';
import type { Change } from '../../utils/domain/courier/changes';

const rankOf = ({ kind }: Change) => (kind === 'added' ? 1 : 0);

/** The unseen changes. Added parcels go last, or a truckload of them would hide a new amount. */
export function useChanges(): Change[] {
  const unseen = useAppSelector(selectUnseenChanges);
  return useMemo(() => [...unseen].sort((a, b) => rankOf(a) - rankOf(b)), [unseen]);
}

import { useState } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectLastSave } from '../../../store/selectors/mending';
import { selectPlan } from '../../../store/selectors/plan';

/** Counts the times that the courier has saved an outcome or marked a stop, and so is ready to go on. */
export function useMovedOn(): number {
  const saveSeq = useAppSelector((state) => selectLastSave(state)?.outcomes[0]?.seq ?? 0);
  const marks = useAppSelector((state) => selectPlan(state).marks);
  const [seen, setSeen] = useState({ saveSeq, marks, times: 0 });
  if (saveSeq !== seen.saveSeq || marks !== seen.marks) {
    const isNews = saveSeq > seen.saveSeq || marks !== seen.marks;
    setSeen({ saveSeq, marks, times: seen.times + Number(isNews) });
  }
  return seen.times;
}

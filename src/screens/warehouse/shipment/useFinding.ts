import { useEffect, useState } from 'react';
import { findShipment, isFound, type Finding } from '../../../store/commands/lookup';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { afterPaint } from '../../../utils/device/afterPaint';
import type { ParcelAction } from '../../../utils/domain/queue/action';

/**
 * What the platform says of a code, or undefined while it is being asked. It is asked again when
 * the connection returns and when the parcel's row moves on, which would make the answer untrue.
 */
export function useFinding(code: string, row: ParcelAction | undefined) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(({ sync }) => sync.online);
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<{ question: string; finding: Finding }>();
  const question = [code, row?.id, row?.state, tries].join();
  const finding = answer?.question === question ? answer.finding : undefined;

  useEffect(() => {
    let isWanted = true;
    afterPaint(async () => {
      const next = isWanted && (await dispatch(findShipment(code)));
      if (!next || !isWanted) return;
      // Losing the signal does not take an answer off the screen.
      setAnswer((last) =>
        last?.question === question && isFound(last.finding) && !isFound(next)
          ? last
          : { question, finding: next },
      );
    });
    return () => void (isWanted = false);
  }, [dispatch, code, question, isOnline]);

  return { finding, askAgain: () => setTries(tries + 1) };
}

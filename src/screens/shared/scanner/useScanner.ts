import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Command } from '../../../store/commands/enqueue';
import { useAppDispatch } from '../../../store/hooks';
import {
  isLinkOrRecord,
  normaliseTrackingNumber,
  numberMeantBy,
} from '../../../utils/domain/tracking';
import { useMessages } from '../../../utils/i18n';
import { useDrawnOnce } from '../Coverable';
import { useDevice } from '../device';
import { useCamera } from './useCamera';

/** The eyes are on the parcel: one buzz, two short ones, or three long ones. */
const BUZZES = {
  accepted: [80],
  takeBack: [80],
  repeated: [80, 120, 80],
  alarm: [300, 120, 300, 120, 300],
};

export interface Verdict {
  kind: keyof typeof BUZZES;
  title: string;
  number: string;
  /** Lines that say more than the number, and stand in its place. */
  lines?: string[];
  /** Where the parcel goes, shown large to sort by. */
  city?: string;
  /** An alarm that holds only for as long as the parcel's row is flagged. */
  isRefusal?: boolean;
  isUnknown?: boolean;
}

interface Job {
  /** Gets the number that a code means, as it was scanned. The others get it normalised. */
  save(code: string): Command;
  isKnown(number: string): boolean;
  /** The verdict on a number that was saved. */
  judge(number: string): Omit<Verdict, 'number'>;
  /** A number that is an alarm stays one when it is scanned again. */
  repeatsAlarms?: boolean;
  describe?(number: string): Verdict['lines'];
}

/** Scanning with no tap between parcels, from the camera, a handheld scanner or the keyboard. */
export function useScanner({ save, isKnown, judge, repeatsAlarms, describe }: Job) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const { vibrate } = useDevice();
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const drawnOnce = useDrawnOnce();

  function announce(news: Verdict) {
    setVerdict(news);
    vibrate(BUZZES[news.kind]);
    AccessibilityInfo.announceForAccessibility(news.title);
  }

  async function saveAndAnnounce(scanned: string): Promise<boolean> {
    const code = numberMeantBy(scanned, isKnown);
    const number = normaliseTrackingNumber(code);
    // Saved, it would be sent as a number, and a shipment could then be created under it.
    const isNoNumber = isLinkOrRecord(code) && !isKnown(number);
    const result = isNoNumber ? 'notANumber' : await dispatch(save(code));
    if (result === 'ignored') return true;

    const isRepeat = result === 'alreadyScanned';
    const parcel = { number, lines: describe?.(number) };
    const isAlarmAgain = isRepeat && repeatsAlarms && judge(number).kind === 'alarm';
    if (result === 'saved' || isAlarmAgain) announce({ ...judge(number), ...parcel });
    else {
      const title = result === 'storage' ? t.warehouse.notSaved : t.saveProblem[result];
      announce({ kind: isRepeat ? 'repeated' : 'alarm', title, ...parcel });
    }
    return result === 'saved' || isRepeat;
  }

  /**
   * Resolves to whether the number is on the phone's disk, from now or from before. What
   * `onAnswered` does is drawn together with the verdict.
   */
  const take = (scanned: string, onAnswered?: () => void) =>
    drawnOnce(() => saveAndAnnounce(scanned).finally(onAnswered));
  const camera = useCamera(isKnown, take);
  const dismiss = useCallback(() => setVerdict(null), []);
  return { ...camera, verdict, take, announce, dismiss };
}

export type Scanning = ReturnType<typeof useScanner>;

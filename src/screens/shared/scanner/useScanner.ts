import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { CameraTrouble } from '../../../components/camera/types';
import type { Command } from '../../../store/commands/enqueue';
import { useAppDispatch } from '../../../store/hooks';
import { watchFrames } from '../../../utils/domain/sightings';
import { normaliseTrackingNumber } from '../../../utils/domain/tracking';
import { useMessages } from '../../../utils/i18n';
import { useDevice } from '../device';

/** The operator's eyes are on the parcel: one buzz, two short ones, or three long ones. */
const BUZZES = {
  accepted: [80],
  repeated: [80, 120, 80],
  alarm: [300, 120, 300, 120, 300],
};

export interface Verdict {
  kind: keyof typeof BUZZES;
  title: string;
  number: string;
  isUnknown?: boolean;
}

interface Job {
  /** Gets the code as it was scanned. The other two get it normalised. */
  save(code: string): Command;
  /** When several codes are in view, one that the phone knows wins. */
  isKnown(number: string): boolean;
  /** The verdict on a number that was saved. */
  judge(number: string): Omit<Verdict, 'number'>;
}

/** Scanning with no tap between parcels, from the camera and the keyboard alike. */
export function useScanner({ save, isKnown, judge }: Job) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const { clock, vibrate } = useDevice();
  const [watch] = useState(watchFrames);
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const [trouble, setTrouble] = useState<CameraTrouble | null>(null);

  function announce(news: Verdict) {
    setVerdict(news);
    vibrate(BUZZES[news.kind]);
    AccessibilityInfo.announceForAccessibility(news.title);
  }

  /** Resolves to whether the number is on the phone's disk, from now or from before. */
  async function take(code: string): Promise<boolean> {
    const number = normaliseTrackingNumber(code);
    const result = await dispatch(save(code));
    if (result === 'ignored') return true;

    const isRepeat = result === 'alreadyScanned';
    if (result === 'saved') announce({ ...judge(number), number });
    else {
      const title = result === 'storage' ? t.warehouse.notSaved : t.saveProblem[result];
      announce({ kind: isRepeat ? 'repeated' : 'alarm', title, number });
    }
    return result === 'saved' || isRepeat;
  }

  function onCodes(codes: string[]) {
    const numbers = codes.map(normaliseTrackingNumber);
    const number = watch(numbers.filter(Boolean), clock.now(), isKnown);
    if (number) void take(codes[numbers.indexOf(number)] ?? number);
  }

  const dismiss = useCallback(() => setVerdict(null), []);
  return { verdict, trouble, take, announce, dismiss, onCodes, onTrouble: setTrouble };
}

export type Scanning = ReturnType<typeof useScanner>;

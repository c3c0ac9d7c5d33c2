import { useEffect, useState } from 'react';
import type { Recognition } from '../../../utils/device/types';
import { parseLabel, type LabelFields, type TextLine } from '../../../utils/domain/label';
import { looksLikeNumber, normaliseTrackingNumber } from '../../../utils/domain/tracking';
import { asScanned } from '../../../utils/domain/warehouse/spelling';
import { reportAs } from '../../../utils/report';
import { useDevice } from '../../shared/device';

export interface LabelReading {
  lines: TextLine[];
  fields: LabelFields;
  trackingNumber?: string;
}

/** Recognition is only an aid, so one that fails is a label on which nothing was found. */
async function readLabel(recognition: Recognition, uri: string): Promise<LabelReading> {
  const [lines, codes] = await Promise.all([
    recognition.readText(uri).catch(reportAs('label.text', [])),
    recognition.readCodes(uri).catch(reportAs('label.codes', [])),
  ]);
  const trackingNumber = codes
    .map(asScanned)
    .find((code) => looksLikeNumber(normaliseTrackingNumber(code)));
  return { lines, fields: parseLabel(lines), trackingNumber };
}

/** Null while there is no photo, or it is still being read. */
export function useLabelReading(uri: string | null): LabelReading | null {
  const { recognition } = useDevice();
  const [latest, setLatest] = useState<{ uri: string; reading: LabelReading }>();

  useEffect(() => {
    if (!uri) return;
    let isCurrent = true;
    void readLabel(recognition, uri).then((reading) => isCurrent && setLatest({ uri, reading }));
    return () => void (isCurrent = false);
  }, [recognition, uri]);

  return latest?.uri === uri ? latest.reading : null;
}

export const hasFields = (reading: LabelReading | null) =>
  reading !== null && Object.keys(reading.fields).length > 0;

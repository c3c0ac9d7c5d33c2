import { useEffect, useEffectEvent, useState } from 'react';
import type { Recognition } from '../../../utils/device/types';
import { parseLabel, type TextLine } from '../../../utils/domain/label';
import { numbersOnLabel } from '../../../utils/domain/warehouse/labelNumbers';
import type { Label } from '../../../utils/domain/warehouse/shipmentEntry';
import { useMessages, type Messages } from '../../../utils/i18n';
import { reportAs } from '../../../utils/report';
import { useDevice } from '../../shared/device';
import { asTyped } from './words';

export interface LabelReading {
  lines: TextLine[];
  label: Label;
}

/** Recognition is only an aid, so one that fails is a label on which nothing was found. */
async function readLabel(
  t: Messages,
  recognition: Recognition,
  uri: string,
): Promise<LabelReading> {
  const [lines, codes] = await Promise.all([
    recognition.readText(uri).catch(reportAs('label.text', [])),
    recognition.readCodes(uri).catch(reportAs('label.codes', [])),
  ]);
  const read = parseLabel(lines);
  return {
    lines,
    label: { fields: asTyped(t, read), ...numbersOnLabel(codes, read.trackingNumber) },
  };
}

/** Null while there is no photo, or it is still being read. */
export function useLabelReading(uri: string | null, onRead: (label: Label) => void) {
  const t = useMessages();
  const { recognition } = useDevice();
  const [latest, setLatest] = useState<{ uri: string; reading: LabelReading }>();
  const announce = useEffectEvent(onRead);

  useEffect(() => {
    if (!uri) return;
    let isCurrent = true;
    void readLabel(t, recognition, uri).then((reading) => {
      if (!isCurrent) return;
      setLatest({ uri, reading });
      announce(reading.label);
    });
    return () => void (isCurrent = false);
  }, [t, recognition, uri]);

  return latest?.uri === uri ? latest.reading : null;
}

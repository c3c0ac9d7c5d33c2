import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import { lookUpShipment, type Lookup } from '../../../store/commands/lookup';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { problemText } from '../../shared/useProblemText';

/** The code is only ever text: a link in a QR code is never opened. */
export function NotOnRoute({ number }: { number: string }) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  // A refresh that got through outweighs what the phone believes.
  const isOnline = useAppSelector(({ sync }) => sync.online || !sync.problem);
  const [lookup, setLookup] = useState<'idle' | 'asking' | Exclude<Lookup, Shipment>>('idle');
  const isShown = useRef(true);

  useEffect(() => {
    isShown.current = true;
    AccessibilityInfo.announceForAccessibility(t.scan.notOnRoute);
    return () => void (isShown.current = false);
  }, [t]);

  async function lookUp() {
    setLookup('asking');
    const found = await dispatch(lookUpShipment(number));
    if (typeof found === 'string' || 'fault' in found) return setLookup(found);
    setLookup('idle');
    // A slow answer must not pull the courier away from the next parcel.
    if (isShown.current) navigation.navigate('FoundShipment', { shipment: found });
  }

  return (
    <View style={styles.panel}>
      <ScrollArea top={<RecordNotices />}>
        <View role="alert">
          <Text variant="title" color="danger">
            {t.scan.notOnRoute}
          </Text>
          <Text numberOfLines={2}>{number}</Text>
        </View>
        {lookup !== 'idle' && lookup !== 'asking' && (
          <Text role="alert" variant="strong">
            {typeof lookup === 'string' ? t.scan[lookup] : problemText(t, lookup)}
          </Text>
        )}
        {!isOnline && <Text color="muted">{t.scan.connectToLookUp}</Text>}
        {isOnline && lookup !== 'unknown' && (
          <Button
            kind="secondary"
            icon="cloud-search-outline"
            label={t.scan.lookUp}
            busy={lookup === 'asking'}
            onPress={lookUp}
          />
        )}
      </ScrollArea>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '75%', borderTopWidth: space.xs, borderColor: color.danger },
});

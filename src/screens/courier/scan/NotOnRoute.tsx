import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import { useMessages } from '../../../utils/i18n';
import { RecordNotices } from '../../shared/notices';
import { answerText, useLookup, type Answer } from './useLookup';

/** The code is only ever text: a link in a QR code is never opened. */
export function NotOnRoute({ number }: { number: string }) {
  const t = useMessages();
  const [answer, setAnswer] = useState<Answer>();
  const { isOnline, isAsking, lookUp } = useLookup(number, setAnswer);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t.scan.notOnRoute);
  }, [t]);

  function ask() {
    setAnswer(undefined);
    void lookUp();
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
        {answer && (
          <Text role="alert" variant="strong">
            {answerText(t, answer)}
          </Text>
        )}
        {!isOnline && <Text color="muted">{t.scan.connectToLookUp}</Text>}
        {isOnline && answer !== 'unknown' && (
          <Button
            kind="secondary"
            icon="cloud-search-outline"
            label={t.scan.lookUp}
            busy={isAsking}
            onPress={ask}
          />
        )}
      </ScrollArea>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '75%', borderTopWidth: space.xs, borderColor: color.danger },
});

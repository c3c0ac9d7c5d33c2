import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../app.json';
import { Button } from '../components/Button';
import { Confirm } from '../components/layout/Confirm';
import { Screen } from '../components/layout/Screen';
import { ScrollArea } from '../components/layout/ScrollArea';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { space } from '../components/theme';
import { signOut } from '../store/commands/session';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCashOnlyHere } from '../store/selectors/cash';
import { selectUnclosedCount } from '../store/selectors/intake';
import { selectPendingCount } from '../store/selectors/outbox';
import { selectSentCreationCount } from '../store/selectors/runningList';
import { share } from '../utils/device/links';
import { useMessages } from '../utils/i18n';
import { readLog } from '../utils/report';
import { useDevice } from './shared/device';
import { LanguageChoice } from './shared/LanguageChoice';
import type { ScreenProps } from './shared/navigation';
import { StorageNotices } from './shared/notices';
import { useOpenApp } from './shared/useOpenApp';

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const openApp = useOpenApp();
  const { appVersion } = useDevice();
  const account = useAppSelector((state) => state.session.account);
  const [isConfirming, setIsConfirming] = useState(false);

  async function leave() {
    await dispatch(signOut());
    setIsConfirming(false);
  }

  async function shareLog() {
    const log = `${displayName} ${appVersion}\n${readLog() || t.settings.logEmpty}`;
    await openApp(share(log));
  }

  return (
    <Screen
      title={t.settings.title}
      onBack={navigation.goBack}
      footer={
        <Button
          kind="destructive"
          icon="logout"
          label={t.settings.signOut}
          onPress={() => setIsConfirming(true)}
        />
      }
      overlay={
        isConfirming && (
          <Confirm
            destructive
            title={t.settings.signOutTitle}
            confirmLabel={t.settings.signOut}
            onConfirm={leave}
            onCancel={() => setIsConfirming(false)}
          >
            <WorkLeftBehind />
            <Text>{t.settings.signOutBody}</Text>
          </Confirm>
        )
      }
    >
      <ScrollArea top={<StorageNotices />}>
        <View>
          <Text variant="title">{account?.user.displayName}</Text>
          <Text color="muted">{account?.email}</Text>
        </View>
        <LanguageChoice />
        <View style={styles.log}>
          <Button
            kind="secondary"
            icon="share-variant-outline"
            label={t.settings.shareLog}
            onPress={shareLog}
          />
          <Text variant="small" color="muted">
            {t.settings.logHint}
          </Text>
        </View>
        <Text variant="small" color="muted">
          {t.settings.version(appVersion)}
        </Text>
      </ScrollArea>
    </Screen>
  );
}

function WorkLeftBehind() {
  const t = useMessages();
  const pending = useAppSelector(selectPendingCount);
  const unclosed = useAppSelector(selectUnclosedCount);
  const created = useAppSelector(selectSentCreationCount);
  const cash = useAppSelector(selectCashOnlyHere);
  return (
    <>
      {cash > 0 && (
        <Notice inset tone="danger">
          {t.settings.cashOnlyHere(t.money(cash))}
        </Notice>
      )}
      {pending > 0 && (
        <Notice inset tone="danger">
          {t.settings.signOutWarning(pending)}
        </Notice>
      )}
      {unclosed > 0 && (
        <Notice inset tone="danger">
          {t.intake.unclosed(unclosed)}
        </Notice>
      )}
      {created > 0 && (
        <Notice inset tone="warning">
          {t.receive.clearCreated(created)}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ log: { gap: space.xs } });

import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { Band } from '../../components/layout/Band';
import { Screen } from '../../components/layout/Screen';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { Placeholder } from '../../components/Placeholder';
import { SaveError } from '../../components/form/SaveError';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { startShift } from '../../store/commands/day';
import { useAppSelector } from '../../store/hooks';
import { selectOutstanding, selectUnresolved } from '../../store/selectors/cash';
import { selectDay } from '../../store/selectors/day';
import { useMessages } from '../../utils/i18n';
import { Freshness } from '../shared/Freshness';
import { HomeTools } from '../shared/HomeTools';
import { RecordNotices } from '../shared/notices';
import { usePullToRefresh } from '../shared/usePullToRefresh';
import { useSave } from '../shared/useSave';
import { SettlementState } from './settlement/SettlementState';
import { UnacceptedCash } from './UnacceptedCash';

export function OpenDay() {
  const t = useMessages();
  const { save, saveError } = useSave();
  const refreshControl = usePullToRefresh();
  const count = useAppSelector((state) => selectUnresolved(state).length);
  const codTotal = useAppSelector(selectOutstanding);
  const isSettling = useAppSelector((state) => selectDay(state).workDay?.state === 'settling');

  const outlook =
    count === 0 ? (
      <Placeholder icon="package-variant" title={t.route.emptyTitle} body={t.route.emptyBody} />
    ) : (
      <Placeholder icon="truck-outline" title={t.openDay.readyTitle} body={t.openDay.readyBody} />
    );

  return (
    <Screen
      title={t.openDay.title}
      tools={<HomeTools />}
      footer={
        <>
          <SaveError message={saveError} />
          {isSettling && <Text variant="bar">{t.openDay.connectFirst}</Text>}
          <Button
            icon="play"
            label={t.openDay.start}
            disabled={isSettling}
            onPress={() => save(startShift())}
          />
        </>
      }
    >
      <ScrollArea
        refreshControl={refreshControl}
        top={
          <>
            <Band>
              <View style={styles.figures}>
                <Figure
                  size="display"
                  color="onBrand"
                  label={t.openDay.assigned}
                  value={String(count)}
                />
                <Figure
                  size="display"
                  color="onBrand"
                  label={t.openDay.codTotal}
                  value={t.money(codTotal)}
                />
              </View>
              <Freshness />
            </Band>
            <RecordNotices />
            <SettlementState linked />
            {!isSettling && <UnacceptedCash />}
          </>
        }
      >
        {!isSettling && outlook}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ figures: { gap: space.lg, paddingVertical: space.lg } });

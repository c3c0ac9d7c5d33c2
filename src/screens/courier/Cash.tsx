import { SectionList } from 'react-native';
import { Figure } from '../../components/Figure';
import { Band, BandRow } from '../../components/layout/Band';
import { Screen } from '../../components/layout/Screen';
import { Placeholder } from '../../components/Placeholder';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppSelector } from '../../store/hooks';
import {
  selectCollected,
  selectCollectedLines,
  selectOutstanding,
  selectOutstandingLines,
} from '../../store/selectors/cash';
import { useMessages } from '../../utils/i18n';
import { LIST_PROPS } from '../shared/lists';
import type { ScreenProps } from '../shared/navigation';
import { RecordNotices } from '../shared/notices';
import { CashLine } from './CashLine';
import { UnacceptedCash } from './UnacceptedCash';

export function Cash({ navigation }: ScreenProps<'Cash'>) {
  const t = useMessages();
  const collected = useAppSelector(selectCollectedLines);
  const takings = useAppSelector(selectCollected);
  const outstanding = useAppSelector(selectOutstanding);

  const toCollect = useAppSelector(selectOutstandingLines);
  const sections = [
    { key: t.cash.collected, data: collected },
    { key: t.cash.outstanding, data: toCollect },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen title={t.cash.title} onBack={navigation.goBack}>
      <SectionList
        {...LIST_PROPS}
        sections={sections}
        stickySectionHeadersEnabled
        renderSectionHeader={({ section }) => <SectionHeading>{section.key}</SectionHeading>}
        renderItem={({ item }) => <CashLine {...item} />}
        ListHeaderComponent={
          <>
            <Band>
              <BandRow>
                <Figure color="onBrand" label={t.cash.collected} value={t.money(takings)} />
                <Figure color="onBrand" label={t.cash.outstanding} value={t.money(outstanding)} />
              </BandRow>
            </Band>
            <RecordNotices />
            <UnacceptedCash />
          </>
        }
        ListEmptyComponent={<Placeholder icon="cash" title={t.cash.empty} />}
      />
    </Screen>
  );
}

import { SectionList } from 'react-native';
import { Figure } from '../../components/Figure';
import { Band, BandRow } from '../../components/layout/Band';
import { Screen } from '../../components/layout/Screen';
import { Placeholder } from '../../components/Placeholder';
import { SectionHeading } from '../../components/SectionHeading';
import { SumLine, SumRule } from '../../components/SumLine';
import { useAppSelector } from '../../store/hooks';
import { selectCodAccount } from '../../store/selectors/codAccount';
import { COD_PARTS } from '../../utils/domain/courier/codAccount';
import { sumOf } from '../../utils/domain/money';
import { useMessages } from '../../utils/i18n';
import { DeferredRow } from '../shared/Deferred';
import { LIST_PROPS, ROWS_UNDER_FIGURES } from '../shared/lists';
import type { ScreenProps } from '../shared/navigation';
import { RecordNotices } from '../shared/notices';
import { CashLine } from './CashLine';
import { HistoryTool } from './history/HistoryTool';
import { UnacceptedCash } from './UnacceptedCash';

export function Cash({ navigation }: ScreenProps<'Cash'>) {
  const t = useMessages();
  const account = useAppSelector(selectCodAccount);
  const sections = COD_PARTS.map((key) => ({ key, data: account[key] })).filter(
    ({ data }) => data.length > 0,
  );
  const lineOf = (key: keyof typeof account) =>
    ({ color: 'onBrand', label: t.cash[key], value: t.money(sumOf(account[key])) }) as const;
  const total = sumOf(sections.flatMap(({ data }) => data));

  return (
    <Screen title={t.cash.title} onBack={navigation.goBack} tools={<HistoryTool />}>
      <SectionList
        {...LIST_PROPS}
        initialNumToRender={ROWS_UNDER_FIGURES}
        sections={sections}
        stickySectionHeadersEnabled
        keyExtractor={({ shipmentId }) => shipmentId}
        renderSectionHeader={({ section }) => (
          <SectionHeading>{t.cash[section.key]}</SectionHeading>
        )}
        renderItem={({ item, index, section }) => (
          <DeferredRow index={index}>
            <CashLine {...item} marksUnaccepted={section.key === 'collected'} />
          </DeferredRow>
        )}
        ListHeaderComponent={
          <>
            <Band>
              <BandRow>
                <Figure {...lineOf('collected')} />
                <Figure {...lineOf('outstanding')} />
              </BandRow>
              {sections
                .filter(({ key }) => key !== 'collected' && key !== 'outstanding')
                .map(({ key }) => (
                  <SumLine key={key} {...lineOf(key)} />
                ))}
              <SumRule color="onBrandMuted" />
              <SumLine color="onBrand" label={t.common.total} value={t.money(total)} />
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

import { useState } from 'react';
import { SectionList } from 'react-native';
import { Button } from '../../../components/Button';
import { SaveError } from '../../../components/form/SaveError';
import { Confirm } from '../../../components/layout/Confirm';
import { Screen } from '../../../components/layout/Screen';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { submitSettlement } from '../../../store/commands/day';
import { useAppSelector } from '../../../store/hooks';
import { selectKnownSums, selectUnresolved } from '../../../store/selectors/cash';
import { selectDay, selectRefusedSettlement } from '../../../store/selectors/day';
import { selectGoodsBack } from '../../../store/selectors/goodsBack';
import { selectKeptIds } from '../../../store/selectors/keptCash';
import { sumsIn, type Sums } from '../../../utils/domain/courier/cash';
import type { GoodBack } from '../../../utils/domain/courier/history';
import type { Shipment, ShipmentCash } from '../../../utils/domain/model';
import type { Action } from '../../../utils/domain/queue/action';
import { useMessages } from '../../../utils/i18n';
import { ChangeList } from '../../shared/ChangeList';
import { DeferredRow } from '../../shared/Deferred';
import { LIST_PROPS, ROWS_UNDER_FIGURES } from '../../shared/lists';
import { useAppNavigation } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { useFaultText } from '../../shared/useFaultText';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { useSave } from '../../shared/useSave';
import { CashLine } from '../CashLine';
import { HistoryTool } from '../history/HistoryTool';
import { useDoubts } from '../history/useDoubts';
import { StopRow } from '../StopRow';
import { unacceptedParts } from '../unacceptedParts';
import { GoodRow } from './GoodRow';
import { Result, ResultBand, Sum } from './Sum';
import { useBlockers } from './useBlockers';
import { WhatChanged } from './WhatChanged';

type Line = ShipmentCash | GoodBack | Shipment;

function rowOf(item: Line) {
  if ('id' in item) return <StopRow id={item.id} />;
  return 'why' in item ? <GoodRow good={item} /> : <CashLine {...item} />;
}

const renderLine = ({ item, index }: { item: Line; index: number }) => (
  <DeferredRow index={index}>{rowOf(item)}</DeferredRow>
);

export function Review() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { save, saveError } = useSave();
  const refreshControl = usePullToRefresh();
  const sums = useAppSelector(selectKnownSums);
  const unresolved = useAppSelector(selectUnresolved);
  const keptIds = useAppSelector(selectKeptIds);
  const goods = useAppSelector(selectGoodsBack);
  const payouts = useAppSelector((state) => selectDay(state).payouts);
  const refused = useAppSelector(selectRefusedSettlement);
  const blockers = useBlockers();
  const doubts = useDoubts();
  // Frozen when the question opens: what is submitted is what was on screen.
  const [reviewed, setReviewed] = useState<Sums>();
  const [approved, setApproved] = useState<Sums>();
  const before = approved ?? (refused && sumsIn(refused.payload, refused.settledEarlier));

  async function submit(review: Sums) {
    await save(submitSettlement(review));
    setApproved(review);
    setReviewed(undefined);
  }

  const question = reviewed && (
    <Confirm
      title={t.settlement.confirmTitle}
      confirmLabel={t.settlement.confirm}
      onConfirm={() => submit(reviewed)}
      onCancel={() => setReviewed(undefined)}
    >
      <Result sums={reviewed} />
      <WhatChanged inset before={before} now={reviewed} />
      {goods.length > 0 && <Text variant="strong">{t.goodsBack.reminder(goods.length)}</Text>}
      <Text>
        {unresolved.length > 0 && `${t.settlement.stillUnresolved(unresolved.length)} `}
        {t.settlement.confirmBody}
      </Text>
    </Confirm>
  );

  const sections = [
    ...unacceptedParts(t, sums.unaccepted, keptIds).map((part) => ({ ...part, key: part.title })),
    { key: 'goods', title: t.goodsBack.title(goods.length), data: goods },
    { key: 'unresolved', title: t.settlement.unresolved(unresolved.length), data: unresolved },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen
      title={t.settlement.title}
      onBack={navigation.goBack}
      tools={<HistoryTool />}
      overlay={question ?? doubts.question}
      footer={
        <>
          {blockers.length > 0 ? blockers : <SaveError message={saveError} />}
          <Button
            label={t.settlement.submit}
            disabled={blockers.length > 0}
            onPress={() => setReviewed(sums)}
          />
        </>
      }
    >
      <SectionList<Line, { title: string }>
        {...LIST_PROPS}
        initialNumToRender={ROWS_UNDER_FIGURES}
        sections={sections}
        refreshControl={refreshControl}
        keyExtractor={(item) => ('id' in item ? item.id : item.shipmentId)}
        renderSectionHeader={({ section }) => <SectionHeading>{section.title}</SectionHeading>}
        renderItem={renderLine}
        ListHeaderComponent={
          <>
            <ResultBand sums={sums} payouts={payouts} />
            {refused && <Refusal action={refused} />}
            {payouts && <WhatChanged before={before} now={sums} />}
            <RecordNotices />
            {doubts.notices}
            <Sum keptIds={keptIds} sums={sums} payouts={payouts} />
            <ChangeList />
          </>
        }
      />
    </Screen>
  );
}

function Refusal({ action }: { action: Action }) {
  const t = useMessages();
  const cause = useFaultText()(action);
  // Another review cannot help a day that the office has closed.
  const verdict =
    action.lastError === 'dayClosed' ? t.settlement.notAccepted : t.settlement.refused;
  return <Notice tone="danger">{`${cause} ${verdict}`}</Notice>;
}

import { useState } from 'react';
import { FlatList } from 'react-native';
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
import { selectPendingCount } from '../../../store/selectors/outbox';
import type { Sums } from '../../../utils/domain/courier/cash';
import { useMessages } from '../../../utils/i18n';
import { LIST_PROPS } from '../../shared/lists';
import { useAppNavigation } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { useSave } from '../../shared/useSave';
import { StopRow } from '../StopRow';
import { UnacceptedCash } from '../UnacceptedCash';
import { Result, Sum } from './Sum';

export function Review() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { save, saveError } = useSave();
  const refreshControl = usePullToRefresh();
  const sums = useAppSelector(selectKnownSums);
  const unresolved = useAppSelector(selectUnresolved);
  const payouts = useAppSelector((state) => selectDay(state).payouts);
  const pending = useAppSelector(selectPendingCount);
  const refusal = useAppSelector(selectRefusedSettlement)?.lastError;
  // Frozen when the question opens: what is submitted is what was on screen.
  const [reviewed, setReviewed] = useState<Sums | null>(null);

  async function submit(review: Sums) {
    await save(submitSettlement(review));
    setReviewed(null);
  }

  return (
    <Screen
      title={t.settlement.title}
      onBack={navigation.goBack}
      footer={
        <>
          <SaveError message={saveError} />
          <Button
            label={t.settlement.submit}
            disabled={pending > 0 || !payouts}
            onPress={() => setReviewed(sums)}
          />
        </>
      }
      overlay={
        reviewed && (
          <Confirm
            title={t.settlement.confirmTitle}
            confirmLabel={t.settlement.confirm}
            onConfirm={() => submit(reviewed)}
            onCancel={() => setReviewed(null)}
          >
            <Result sums={reviewed} />
            <Text>
              {unresolved.length > 0 && `${t.settlement.stillUnresolved(unresolved.length)} `}
              {t.settlement.confirmBody}
            </Text>
          </Confirm>
        )
      }
    >
      <FlatList
        {...LIST_PROPS}
        data={unresolved}
        refreshControl={refreshControl}
        renderItem={({ item }) => <StopRow id={item.id} />}
        ListHeaderComponent={
          <>
            {pending > 0 && (
              <Notice
                tone="danger"
                action={{ label: t.common.view, onPress: () => navigation.navigate('Pending') }}
              >
                {t.settlement.blocked(pending)}
              </Notice>
            )}
            {refusal && (
              <Notice tone="danger">{`${t.fault[refusal]} ${t.settlement.refused}`}</Notice>
            )}
            {!payouts && <Notice tone="warning">{t.settlement.payoutsUnknown}</Notice>}
            <RecordNotices />
            <Sum sums={sums} payouts={payouts} />
            <UnacceptedCash />
            {unresolved.length > 0 && (
              <SectionHeading>{t.settlement.unresolved(unresolved.length)}</SectionHeading>
            )}
          </>
        }
      />
    </Screen>
  );
}

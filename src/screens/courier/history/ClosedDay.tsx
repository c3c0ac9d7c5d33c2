import type { ReactNode } from 'react';
import { SectionList } from 'react-native';
import { Entry } from '../../../components/Entry';
import { Figure } from '../../../components/Figure';
import { IconButton } from '../../../components/IconButton';
import { Band } from '../../../components/layout/Band';
import { Screen } from '../../../components/layout/Screen';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { SectionHeading } from '../../../components/SectionHeading';
import { useAppSelector } from '../../../store/hooks';
import { selectPastDays } from '../../../store/selectors/pastDays';
import { selectUser } from '../../../store/selectors/session';
import { share } from '../../../utils/device/links';
import type { GoodBack, PastDay, PastParcel } from '../../../utils/domain/courier/history';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { DeferredRow } from '../../shared/Deferred';
import { LIST_PROPS, ROWS_UNDER_FIGURES } from '../../shared/lists';
import { useAppNavigation, type ScreenProps } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { useOpenApp } from '../../shared/useOpenApp';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { reasonText } from '../reasonText';
import { GoodRow } from '../settlement/GoodRow';
import { ResultBand, Sum } from '../settlement/Sum';
import { DayState } from './DayState';
import {
  dayAsText,
  hasSettlement,
  keptIn,
  leadingFigure,
  nameOf,
  numberOf,
  officeFigures,
  parcelMarks,
} from './describeDay';
import { useDoubts } from './useDoubts';

export function PastDayScreen({ route: { params } }: ScreenProps<'PastDay'>) {
  const t = useMessages();
  const day = useAppSelector((state) => selectPastDays(state).find(({ id }) => id === params.id));
  return <ClosedDay day={day} title={day ? t.date(day.date) : t.history.title} />;
}

interface Props {
  /** Undefined once it has left the history. */
  day: PastDay | undefined;
  title: string;
  tools?: ReactNode;
  /** Notices about the present, below the day's own. */
  notices?: ReactNode;
}

/** A day that is over: its state, its sums, and the parcels and expenses behind them. */
export function ClosedDay({ day, title, tools, notices }: Props) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const openApp = useOpenApp();
  const refreshControl = usePullToRefresh();
  const courierName = useAppSelector((state) => selectUser(state)?.displayName);
  const doubts = useDoubts(day?.id);
  if (!day) {
    return (
      <Screen title={title} tools={tools} onBack={navigation.goBack}>
        {notices}
      </Screen>
    );
  }

  const { goodsBack = [] } = day;
  const sections = [
    { key: t.goodsBack.title(goodsBack.length), data: goodsBack },
    { key: t.history.parcels, data: day.parcels },
    { key: t.expenses.title, data: day.expenses },
  ].filter(({ data }) => data.length > 0);

  const shareDay = () => openApp(share(dayAsText(t, day, courierName)));

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      overlay={doubts.question}
      tools={
        <>
          <IconButton icon="share-variant" label={t.history.share} onPress={shareDay} />
          {tools}
        </>
      }
    >
      <SectionList<Line>
        {...LIST_PROPS}
        initialNumToRender={ROWS_UNDER_FIGURES}
        sections={sections}
        refreshControl={refreshControl}
        keyExtractor={(item) => ('id' in item ? item.id : item.shipmentId)}
        renderSectionHeader={({ section }) => <SectionHeading>{section.key ?? ''}</SectionHeading>}
        renderItem={({ item, index }) => (
          <DeferredRow index={index}>
            <Row day={day} line={item} />
          </DeferredRow>
        )}
        ListEmptyComponent={<Placeholder title={t.history.noParcels} />}
        ListHeaderComponent={
          <>
            {hasSettlement(day) ? (
              <ResultBand sums={day.sums} payouts={day.payouts} />
            ) : (
              <Band>
                <Figure {...leadingFigure(t, day)} color="onBrand" />
              </Band>
            )}
            {doubts.days.length > 0 ? doubts.notices : <DayState day={day} />}
            {day.officeTotals && (
              <Notice tone="danger" icon="office-building" title={t.history.otherFigures}>
                {`${officeFigures(t, day.officeTotals)}\n${t.history.yoursBelow}`}
              </Notice>
            )}
            {notices}
            <RecordNotices />
            {hasSettlement(day) && (
              <Sum keptIds={keptIn(day)} sums={day.sums} payouts={day.payouts} />
            )}
          </>
        }
      />
    </Screen>
  );
}

type Line = GoodBack | PastParcel | PastDay['expenses'][number];

function Row({ day, line }: { day: PastDay; line: Line }) {
  const t = useMessages();
  if ('why' in line) return <GoodRow good={line} />;
  if ('outcome' in line) return <ParcelRow day={day} parcel={line} />;
  return (
    <Entry
      title={t.category[line.category]}
      amount={t.money(line.amount)}
      detail={line.note ?? undefined}
    />
  );
}

function ParcelRow({ day, parcel }: { day: PastDay; parcel: PastParcel }) {
  const t = useMessages();
  const { occurredAt, reason, note, amount } = parcel;
  const when = `${t.time(occurredAt, day.date)} · ${numberOf(parcel)}`;
  return (
    <Entry
      title={nameOf(t, parcel)}
      amount={amount > 0 ? t.money(amount) : undefined}
      detail={joined([when, reasonText(t, reason), note], '\n')}
      marks={parcelMarks(t, day, parcel)}
    />
  );
}

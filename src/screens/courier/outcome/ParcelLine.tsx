import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, type Mark } from '../../../components/Chips';
import { CheckRow } from '../../../components/form/CheckRow';
import { IconButton } from '../../../components/IconButton';
import { statusMark } from '../../../components/marks';
import { Text } from '../../../components/Text';
import { color, space, TOUCH_TARGET } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
import { selectStopChanges } from '../../../store/selectors/stopStory';
import { takesItemBack } from '../../../utils/domain/courier/outcome';
import {
  amountOn,
  dueOn,
  takesCash,
  type SheetLine,
} from '../../../utils/domain/courier/outcomeDraft';
import { isUnresolved } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { parcelName } from '../parcelName';
import { Instructions } from '../../shared/shipment/Instructions';
import { officeMark } from '../stopMarks';
import { AmountFields } from './AmountFields';
import { TakeBack } from './TakeBack';
import type { OutcomeForm } from './useOutcomeForm';

/** What the courier should know of the office's doings before saving this parcel. */
function useOfficeMark(id: string, isNewcomer: boolean): Mark | undefined {
  const t = useMessages();
  const status = useAppSelector((state) => selectDay(state).shipments.get(id)?.status);
  const hasMoved = useAppSelector((state) =>
    selectStopChanges(state, id).some(({ kind }) => kind === 'address'),
  );
  if (!status) return officeMark(t.outcome.noLongerYours);
  if (!isUnresolved({ status })) return statusMark(t, status);
  if (isNewcomer) return officeMark(t.outcome.newForDoor);
  return hasMoved ? officeMark(t.shipment.changed.address) : undefined;
}

/** One of several parcels on the sheet. Its amount's field stays folded until it is needed. */
export function ParcelLine({ line, form }: { line: SheetLine; form: OutcomeForm }) {
  const t = useMessages();
  const { parcel, isTicked } = line;
  const mark = useOfficeMark(line.shipmentId, form.isNewcomer(line));
  const [isUnfolded, setIsUnfolded] = useState(false);
  const amount = amountOn(line);
  if (!isUnfolded && (amount !== dueOn(line) || line.earlier.paid > 0)) setIsUnfolded(true);

  const door = form.lines.map((one) => one.parcel);
  const name = parcelName(parcel, door);
  const money = takesCash(line) ? t.money(amount ?? dueOn(line)) : t.shipment.nothingToCollect;
  const ink = isTicked ? 'ink' : 'muted';
  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <CheckRow
          label={joined([name, money, parcel.contentsNote, mark?.label])}
          checked={isTicked}
          onChange={(checked) => form.changeLine(line, { isTicked: checked })}
          style={styles.check}
        >
          <View style={styles.headline}>
            <Text variant="heading" color={ink}>
              {name}
            </Text>
            <Text variant={takesCash(line) ? 'heading' : 'small'} color={ink}>
              {money}
            </Text>
          </View>
          {!!parcel.contentsNote && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {parcel.contentsNote}
            </Text>
          )}
          {mark && <Chips marks={[mark]} />}
        </CheckRow>
        <View style={styles.tool}>
          {isTicked && takesCash(line) && !isUnfolded && (
            <IconButton
              icon="pencil-outline"
              color="brand"
              label={t.outcome.editAmount(name)}
              onPress={() => setIsUnfolded(true)}
            />
          )}
        </View>
      </View>
      {isTicked && (
        <>
          <AmountFields
            line={line}
            form={form}
            label={t.outcome.amountOf(name)}
            isFolded={!isUnfolded}
          />
          <Instructions shipment={parcel} handOverOnly={takesItemBack(parcel)} />
          <TakeBack line={line} form={form} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: color.line },
  row: { flexDirection: 'row', alignItems: 'center' },
  check: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  tool: { width: TOUCH_TARGET, marginRight: -space.md },
});

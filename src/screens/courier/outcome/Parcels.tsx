import { View } from 'react-native';
import { FormItem } from '../../../components/form/FormItem';
import { SumLine } from '../../../components/SumLine';
import { useMessages } from '../../../utils/i18n';
import { Instructions } from '../../shared/shipment/Instructions';
import { AmountFields } from './AmountFields';
import { ParcelLine } from './ParcelLine';
import { TakeBack } from './TakeBack';
import type { OutcomeForm } from './useOutcomeForm';

/** What is being delivered: the fields of one parcel, or a list to tick. */
export function Parcels({ form }: { form: OutcomeForm }) {
  const t = useMessages();
  const { lines, ticked, cash } = form;
  const [first] = lines;

  if (first && lines.length === 1) {
    return (
      <>
        {/* On a small phone the card's own block may have been below the fold. */}
        {first.parcel.type === 'return' && <Instructions shipment={first.parcel} handOverOnly />}
        <AmountFields line={first} form={form} label={t.outcome.amount} />
        <TakeBack line={first} form={form} />
      </>
    );
  }
  return (
    <FormItem
      {...form.problems.of('parcels')}
      label={t.outcome.ticked(ticked.length, lines.length)}
    >
      <View>
        {lines.map((line) => (
          <ParcelLine key={line.shipmentId} line={line} form={form} />
        ))}
      </View>
      {cash && cash.toTake < cash.total && (
        <SumLine label={t.outcome.inHand} value={t.money(cash.toTake - cash.total)} />
      )}
      {cash && cash.total > 0 && (
        <SumLine size="figure" label={t.common.total} value={t.money(cash.toTake)} />
      )}
    </FormItem>
  );
}

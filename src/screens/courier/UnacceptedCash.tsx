import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectUnaccepted } from '../../store/selectors/cash';
import { sumOf } from '../../utils/domain/money';
import { useMessages } from '../../utils/i18n';
import { CashLine } from './CashLine';

export function UnacceptedCash() {
  const t = useMessages();
  const lines = useAppSelector(selectUnaccepted);
  if (lines.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="hand-coin"
        title={`${t.cash.unaccepted}: ${t.money(sumOf(lines))}`}
      >
        {t.cash.unacceptedBody}
      </Notice>
      {lines.map((line) => (
        <CashLine key={line.shipmentId} {...line} />
      ))}
    </>
  );
}

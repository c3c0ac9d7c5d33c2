import { insist, insistEqual } from '../../ledger/violation';
import type { Screen } from '../screen';
import { sorted } from './entry';
import type { Ledger } from './ledger';
import type { Stock } from './stock';

/** A closed batch shows this phone's count, or one that the office has had since its closing. */
export function checkResults(ledger: Ledger, { results }: Screen, stock: Stock) {
  for (const { id, isUnited, expected, scanned, missing, extra } of results) {
    const book = stock.batches.get(id);
    const closings = ledger
      .ofKind('closing')
      .filter(
        ({ batchId, standing, isGone }) => batchId === id && standing === 'acknowledged' && !isGone,
      );
    insist(book && closings.length > 0, () => `${id} shows a result, and no closing was accepted`);
    insistEqual(`whether the count of ${id} is the office's`, isUnited, stock.isFull);

    const truths = closings.flatMap((closing) =>
      isUnited
        ? book.history
            .slice(book.history.findIndex(({ by }) => by === closing.id))
            .map(({ united }) => united)
        : [closing.carries],
    );
    insist(
      truths.some((truth) => `${sorted(truth)}` === `${sorted(scanned)}`),
      () => `${id} shows the result ${scanned}, and not ${truths.join(' or ')}`,
    );
    insistEqual(
      `expected, missing and extra in the result of ${id}`,
      [expected, missing, extra].map(sorted),
      [
        book.expected,
        book.expected.filter((number) => !scanned.includes(number)),
        scanned.filter((number) => !book.expected.includes(number)),
      ].map(sorted),
    );
    const isShared = closings.every(({ carries }) => carries.length < scanned.length);
    if (isShared && !ledger.sharedResults.has(id)) {
      ledger.sharedResults.add(id);
      ledger.count("Result with a colleague's scans");
    }
  }
}

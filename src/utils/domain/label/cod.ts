import type { Cents } from '../model.ts';
import { parseMoney } from '../money.ts';
import { fold } from '../script.ts';
import type { Segment } from './segments.ts';
import type { Topic } from './vocabulary.ts';

const AMOUNT =
  /^(?:(?:da|yes|iznos|u iznosu od|od|amount|gotovina|x)\b|[\s(,:–—-](?!\d)|[\s(])*(?:€|eur\w*|e)?[\s:]*(\d{1,3}(?: \d{3})+[.,]\d\d|\d+(?:[.,] ?\d+)*(?:,-)?)(.*)$/i;
const EURO_FIRST = /^\s*(?:€|e\b|eur)/i;
const OTHER_UNIT = /[$£%]|\b(?:rsd|din\w*|km|bam|usd|gbp|chf|hrk|kn|mkd|den|lek|rub|kg|g|kom)\b/i;
const ON_DELIVERY =
  /pouzec|on delivery|\bcod\b|(?:pri|prilikom|po) (?:preuzimanj|dostav|isporu|urucenj)|gotovinom kuriru/;
const PREPAID = /\bplaceno\b|\b(?:pre)?paid\b|kartic|\bcard\b|paypal|virman|unaprijed/;
const NO_COD =
  /\b(?:bez|nema|no) (?:otkup|pouzec|cod\b)|(?:otkup|pouzec|cod)\w* (?:ne|no|nema)\b|\bne naplac/;

function amountIn({ caption, text }: Segment): Cents | undefined {
  const [, number = '', rest = ''] = AMOUNT.exec(text) ?? [];
  // Four bare digits are more often 35,50 without its comma than thousands of euros.
  if (/^(?:\d{4,}|0\d+)$/.test(number) || OTHER_UNIT.test(caption)) return undefined;
  const isWhole = EURO_FIRST.test(rest)
    ? !/^\s*\S+\s*\d+[.,]\d\d\b(?!\.| ?(?:kg|rsd|km|usd))/i.test(rest)
    : !OTHER_UNIT.test(rest) &&
      /^(?:$|[.,;)]? (?!\d)|[.,;)]$)/.test(rest) &&
      (/[.,]/.test(number) || rest.length < 2);
  const amount = parseMoney(number.replace(/([.,]) /g, '$1'));
  return isWhole && 'cents' in amount ? amount.cents : undefined;
}

/** Only an amount that a caption calls the COD, or the total of a bill that is paid on delivery. */
export function findCod(segments: Segment[]): Cents | undefined {
  const about = (topic: Topic) => segments.filter((segment) => segment.topic === topic);
  const amounts = (topic: Topic) => [
    ...new Set(about(topic).flatMap((segment) => amountIn(segment) ?? [])),
  ];
  const wording = segments.map(({ caption, text }) => fold(`${caption} ${text}`));
  const says = (pattern: RegExp) => wording.some((words) => pattern.test(words));
  const sole = (values: Cents[]) => (values.length === 1 ? values[0] : undefined);

  const [cod, due] = [amounts('cod'), amounts('due')];
  const totals = about('total').filter(({ text }) => /\d/.test(text));
  const lastTotal = totals.at(-1);
  const total = lastTotal && amountIn(lastTotal);
  if (says(NO_COD) || NO_COD.test(wording.join(' ').replace(/\b(?:ne|no|nema)\b/g, '.')))
    return cod.includes(0) ? 0 : undefined;
  if (cod.length > 0) {
    // Above a larger total, "Pouzeće 1,50" is a fee on the bill.
    const isFee =
      lastTotal &&
      about('cod').every(
        ({ caption, middle }) => !/otkup/i.test(caption) && middle < lastTotal.middle,
      ) &&
      cod.every((amount) => amount > 0 && amount < (total ?? 0) / 2);
    return isFee ? undefined : sole(cod);
  }
  const isUnreadable = about('cod').some(({ text }) => /\d|^[-–—]/.test(text));
  const isPrepaid = wording.some(
    (words) => PREPAID.test(words) && !/postarin|postage|dostav/.test(words),
  );
  if (isUnreadable || isPrepaid) return due.includes(0) ? 0 : undefined;
  if (about('due').length > 0) return sole(due);
  return says(ON_DELIVERY) && totals.every((each) => (amountIn(each) ?? 0) <= (total ?? 0))
    ? total
    : undefined;
}

import type { Cents } from '../model.ts';
import { parseMoney } from '../money.ts';
import { fold } from '../script.ts';
import type { Block } from './blocks.ts';
import { deniesCod, doubtsCod, isNegated, OF_POSTAGE } from './denials.ts';
import { has } from './entries.ts';
import type { Segment } from './segments.ts';
import type { Topic } from './vocabulary.ts';

const LEAD_IN =
  /^(?:(?:da|yes|iznos|u iznosu od|od|amount|gotovina|x)\b|[,:–—-](?!\d)|[\s(])*(?:€|eur\w*|e)?[\s:]*/i;
const NUMBER = /^(?:\d{1,3}(?: \d{3})+[.,]\d\d|\d+(?:[.,] ?\d+)*(?:,-)?)/;
/** Four bare digits are more often 35,50 without its comma than thousands, and 05.01 is a date. */
const SUSPECT_NUMBER = /^\d{4,}$|^0\d/;
const EURO = /^\s*(?:€|e\b|eur\w*)/i;
const SECOND_AMOUNT = /^\s*\d+[.,]\d\d\b(?!\.| ?(?:kg|rsd|km|usd))/i;
const END_OF_NUMBER = /^[.,;)*]?(?:$| (?!\d))/;
const OTHER_UNIT = /[$£%]|\b(?:rsd|din\w*|km|bam|usd|gbp|chf|hrk|kn|mkd|den|lek|rub|kg|g|kom)\b/i;

const ONLY_EUROS = /^(?:€ ?[\d.,]+|[\d.,]+ ?€)$/;
/** A tracking number, a weight or a date. */
const UNRELATED_TO_MONEY = /^(?:[A-Z]{0,4}\d{9,}[A-Z]{0,2}|[\d.,]+ ?kg|\d\d?\.\d\d?\.\d{4}\.?)$/;

const ON_DELIVERY =
  /pouzec|on delivery|\bcod\b|(?:pri|prilikom|po) (?:preuzimanj|dostav|isporu|urucenj)|gotovinom kuriru/;
const PREPAID = /\bplaceno\b|\b(?:pre)?paid\b|kartic|\bcard\b|paypal|virman|unaprijed/;
/** Beside a total more than twice as large, "Pouzeće 1,50" is a fee on the bill. */
const LARGEST_FEE_SHARE = 0.5;

function amountIn({ caption, text }: Segment): Cents | undefined {
  const figure = text.replace(LEAD_IN, '');
  const [number = ''] = NUMBER.exec(figure) ?? [];
  const rest = figure.slice(number.length);
  if (SUSPECT_NUMBER.test(number) || OTHER_UNIT.test(caption)) return undefined;

  const standsAlone = EURO.test(rest)
    ? !SECOND_AMOUNT.test(rest.replace(EURO, ''))
    : END_OF_NUMBER.test(rest) &&
      !OTHER_UNIT.test(rest) &&
      (/[.,]/.test(number) || rest.length <= 1);
  const amount = parseMoney(number.replace(/([.,]) /g, '$1'));
  return standsAlone && 'cents' in amount ? amount.cents : undefined;
}

/** The one amount that the segments agree on. */
function agreedAmount(segments: Segment[]): Cents | undefined {
  const [amount, ...others] = new Set(segments.flatMap((segment) => amountIn(segment) ?? []));
  return others.length === 0 ? amount : undefined;
}

/** The last total of a bill, unless an earlier one is larger. */
function grandTotal(totals: Segment[]): Cents | undefined {
  const amounts = totals.filter(({ text }) => /\d/.test(text)).map(amountIn);
  const last = amounts.at(-1);
  return amounts.every((amount = 0) => amount <= (last ?? 0)) ? last : undefined;
}

const isPlainAddress = ({ entries }: Block) =>
  has(entries, 'place') && entries.filter(({ kind }) => kind === 'words').length === 1;

/** On a label of nothing but addresses, a lone amount in euros can only be what to collect. */
export function findUncaptionedCod(segments: Segment[], blocks: Block[]): Cents | undefined {
  const ofAddresses = blocks.filter(isPlainAddress).flatMap((block) => block.segments);
  const [amount, ...others] = segments.filter(
    (segment) => !ofAddresses.includes(segment) && !UNRELATED_TO_MONEY.test(segment.text),
  );
  const isAlone = others.length === 0 && segments.every(({ caption }) => !caption);
  return amount && isAlone && ONLY_EUROS.test(amount.line.text) ? amountIn(amount) : undefined;
}

/** Only an amount that a caption calls the COD, or the total of a bill that is paid on delivery. */
export function findCod(segments: Segment[]): Cents | undefined {
  const about = (topic: Topic) => segments.filter((segment) => segment.topic === topic);
  const [cod, due, total] = [
    agreedAmount(about('cod').filter((segment) => !isNegated(segment))),
    agreedAmount(about('due')),
    grandTotal(about('total')),
  ];
  // A field left blank says nothing about how the parcel is paid for.
  const statements = segments
    .filter(({ topic, caption, text }) => topic !== 'cod' || text || !caption.includes(':'))
    .map(({ caption, text }) => fold(`${caption} ${text}`));

  if (cod === 0) return 0;
  if (segments.some(deniesCod)) return undefined;
  if (cod !== undefined) {
    const isFee =
      cod < (total ?? 0) * LARGEST_FEE_SHARE &&
      !about('cod').some(({ caption }) => /otkup/i.test(caption));
    return isFee ? undefined : cod;
  }

  if (segments.some(doubtsCod)) return undefined;
  const isFilledIn = about('cod').some(({ text }) => /\d|^[-–—/]/.test(text));
  const isPrepaid = statements.some((words) => PREPAID.test(words) && !OF_POSTAGE.test(words));
  if (isFilledIn || isPrepaid) return due === 0 ? 0 : undefined;
  if (about('due').length > 0) return due;
  return statements.some((words) => ON_DELIVERY.test(words) && !OF_POSTAGE.test(words))
    ? total
    : undefined;
}

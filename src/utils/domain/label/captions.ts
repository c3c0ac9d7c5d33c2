import { isFirm, isPerson } from './names.ts';
import { keyOf } from './repair.ts';
import {
  findDamagedPhrase,
  findPhrase,
  isContactTopic,
  isFigure,
  type Meaning,
  type Phrase,
} from './vocabulary.ts';

type Caption = Phrase & { start: number; end: number };

/** As "poštanski broj i mjesto" or "ukupno sa PDV-om", with a word to spare. */
const LONGEST_PHRASE_IN_WORDS = 5;
const COLON = /^\.? ?(?:\([^)]*\) ?)?[:;]/;
/** What may close a caption: a unit in brackets, the digit of "Tel 2:", and punctuation. */
const CAPTION_END =
  /^\.? ?(?:\([^)\d]*\)|\)|\d(?=: )|(?:u )?(?:EUR|€)$)?[\s:;.=_>*]*(?:[-–—] (?=\S))?/;
const NUMBERING = /^[^\p{sc=Latn}\d]*(?:(?:\d{1,2}|[A-F])[.)]?\s+|\d{1,2}[.)])?$/u;
/** Between two languages or two halves of one caption. */
const JOINER = /^\.?\s*(?:[/(&-]|\s[|Iil]\s)\s*$/;
const PREPOSITION = /^(?:Od|Za|From|To)$/;
const CAPITALISED_WORDS = /^(?: \p{Lu}[\p{sc=Latn}-]+){2,3}(?: d\.o\.o\.?)?$/u;
const UP_TO_A_COLON = /^[\p{sc=Latn} ./-]{1,30}:\s*/u;

function phrasesIn(text: string): Caption[] {
  const words = [...text.matchAll(/[\p{sc=Latn}\d]+(?:['’]s)?/gu)].map(({ 0: word, index }) => ({
    key: /\p{sc=Latn}/u.test(word) ? keyOf(word) : word,
    start: index,
    end: index + word.length,
  }));
  const found: Caption[] = [];
  words.forEach(({ key, start, end }, first) => {
    if (start < (found.at(-1)?.end ?? 0) || /^(?:city kvart|\S*@)/i.test(text.slice(start))) return;
    for (let count = LONGEST_PHRASE_IN_WORDS; count > 0; count--) {
      const run = words.slice(first, first + count);
      const last = run.at(-1)?.end ?? end;
      const phrase = findPhrase(run.map((word) => word.key).join(''));
      if (!phrase || /[:,]/.test(text.slice(start, last))) continue;
      found.push({ ...phrase, start, end: last });
      return;
    }
    const damaged = findDamagedPhrase(key, COLON.test(text.slice(end)));
    if (damaged) found.push({ ...damaged, start, end });
  });
  return found;
}

/** "Telefon primaoca" and "Primalac / Recipient" are one caption; "Masa Otkupnina" is two. */
function jointMeaning(first: Caption, second: Caption, text: string): Meaning | undefined {
  const between = text.slice(first.end, second.start);
  const hasJoiner = JOINER.test(between);
  if (!hasJoiner && !/^\.? ?$/.test(between)) return undefined;
  const both = (test: (caption: Caption) => boolean) => test(first) && test(second);

  if (first.party && second.party && first.party !== second.party) {
    const isOnePerson = both(({ party }) => party === 'buyer' || party === 'recipient');
    return hasJoiner && isOnePerson ? { party: 'recipient' } : undefined;
  }
  if (both(({ topic }) => topic === 'cod' || topic === 'due')) return { topic: 'cod' };
  if (first.topic === 'cod' && between.includes('(')) return undefined;

  // "Poštarina za naplatu: 3,50" is still the postage.
  const endsInFigure =
    second.topic &&
    !isContactTopic(second.topic) &&
    /^\W*(?:eur\W*)?\d/i.test(text.slice(second.end));
  if (first.topic === 'figure' && first.reach === 'anywhere' && endsInFigure)
    return { topic: 'figure' };

  const areFields = both(({ topic }) => isContactTopic(topic));
  const differ = first.topic && second.topic && first.topic !== second.topic;
  const isQualified = first.reach === 'qualifier' || second.reach === 'qualifier';
  if (!hasJoiner && (differ || !(areFields || isQualified))) return undefined;

  const topic = differ && areFields ? 'details' : (first.topic ?? second.topic);
  // "Potpis primaoca" does not begin the recipient's details.
  return {
    topic,
    party: !topic || isContactTopic(topic) ? (first.party ?? second.party) : undefined,
  };
}

const candidatesIn = (text: string) =>
  phrasesIn(text).reduce<Caption[]>((all, next) => {
    const last = all.at(-1);
    const meaning = last && jointMeaning(last, next, text);
    if (!last || !meaning) return [...all, next];
    return [
      ...all.slice(0, -1),
      { ...meaning, reach: 'anywhere', start: last.start, end: next.end },
    ];
  }, []);

function holdsOnly(candidates: Caption[], text: string): boolean {
  const rest = candidates.reduceRight(
    (left, { start, end }) => left.slice(0, start) + left.slice(end),
    text,
  );
  return !/[\p{sc=Latn}\d]/u.test(rest.replace(/\([^)]*\)|^\d\d?[.)]|\d[.)] /g, ''));
}

const opensLine = (before: string) =>
  NUMBERING.test(before) || /^(?:molimo|please) $/i.test(before);

/** Whether a phrase without a colon is a caption where it stands. */
function isInReach({ start, end, reach, party }: Caption, text: string): boolean {
  const [before, phrase, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  if (reach === 'start') return opensLine(before) || /[,|·•] *$/.test(before);
  if (reach !== 'alone') return true;
  const standsOut = /^[\p{Lu} ]+$/u.test(phrase) && /\p{Ll}/u.test(after);
  const [name = ''] = after.split(',');
  const leadsName = PREPOSITION.test(phrase) && CAPITALISED_WORDS.test(name);
  const leadsAddress = /^ 8\d{4} /.test(after) || isPerson(name) || leadsName;
  return party !== undefined && opensLine(before) && (standsOut || leadsAddress);
}

/** Whether the caption's word only begins a firm's name, as in "Mob Shop" and "Info Sistemi d.o.o.". */
function beginsFirmName({ start, end, reach, topic, party }: Caption, text: string): boolean {
  const isCommonWord =
    topic === 'phone' || isFigure(topic) || party === 'carrier' || (reach === 'alone' && start > 0);
  return isCommonWord && !/\d/.test(text.slice(end)) && isFirm(text.slice(start));
}

/** Words before the first colon are a caption, whether or not the vocabulary has them all. */
function withUnknownWords(text: string, captions: Caption[]): Caption[] {
  const end = UP_TO_A_COLON.exec(text)?.[0].length ?? 0;
  const [first, ...others] = captions;
  if (end === 0 || captions.some((caption) => caption.start < end && caption.end >= end))
    return captions;
  if (first?.start !== 0) {
    if (isPerson(text.slice(0, end))) return captions;
    return [
      { topic: 'unknown', reach: 'start', start: 0, end },
      ...captions.filter(({ start }) => start >= end),
    ];
  }
  // "Telefon za pitanja:" is no longer a party's phone, nor "Otkup uplatiti na:" an amount.
  const isChanged = !first.party && (first.topic === 'phone' || first.topic === 'details');
  return [
    { ...first, end, topic: isChanged ? 'unknown' : first.topic },
    ...others.filter(({ start }) => start >= end),
  ];
}

/** The captions of a line, from left to right, each with its numbering and punctuation. */
export function captionsIn(text: string): Caption[] {
  const candidates = candidatesIn(text);
  const isHeader = holdsOnly(candidates, text);
  const captions: Caption[] = [];
  for (const candidate of candidates) {
    const { start, end, topic } = candidate;
    const previous = captions.at(-1);
    const after = text.slice(end);
    const isInRemark = previous?.topic === 'remark' && topic !== 'cod' && !(isHeader && topic);
    const isCaption =
      COLON.test(after) ||
      ((isHeader || isInReach(candidate, text)) && !isInRemark && !beginsFirmName(candidate, text));
    if (!isCaption || start < (previous?.end ?? 0)) continue;
    captions.push({
      ...candidate,
      start: opensLine(text.slice(0, start)) ? 0 : start,
      end: end + (CAPTION_END.exec(after)?.[0].length ?? 0),
    });
  }
  return withUnknownWords(text, captions);
}

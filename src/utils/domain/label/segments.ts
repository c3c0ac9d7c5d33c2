import { slice, type Box, type Line } from './geometry.ts';
import { isFirm, isPerson } from './names.ts';
import { keyOf } from './repair.ts';
import {
  findDamagedPhrase,
  findPhrase,
  isContactTopic,
  type Meaning,
  type Phrase,
} from './vocabulary.ts';

/** A caption with the text that follows it. Either may be missing. */
export interface Segment extends Line, Meaning {
  caption: string;
  /** The line that it was cut from. */
  line: Line;
  /** Where the caption is, if it stands apart from the text. */
  captionBox?: Box;
  /** A heading with a name right beneath it, so that what stands beside it is someone else's. */
  headsColumn?: boolean;
}

type Caption = Phrase & { start: number; end: number };

const LONGEST_PHRASE_IN_WORDS = 5;
const COLON = /^\.? ?(?:\([^)]*\) ?)?[:;]/;
/** What may close a caption: a unit in brackets, and punctuation. */
const CAPTION_END = /^\.? ?(?:\([^)\d]*\)|\)|(?:u )?(?:EUR|€)$)?[\s:;.=_>*]*(?:[-–—] (?=\S))?/;
const NUMBERING = /^[^\p{L}\d]*(?:(?:\d{1,2}|[A-F])[.)]?\s+|\d{1,2}[.)])?$/u;
/** Between two languages or two halves of one caption. */
const JOINER = /^\.?\s*(?:[/(&-]|\s[|Iil]\s)\s*$/;
/** After words or a phone, an amount or a weight belongs to a neighbouring column. */
const QUANTITY_AT_THE_END =
  /^((?:(?![.,]\d\d\b|€).){8,}? )(?:(?:€|EUR) ?[\d.,]+|\d[\d.,]*[.,](?:\d+ ?(?:€|EUR|kg)|\d\d))$/;
const UP_TO_A_COLON = /^[\p{L} ./-]{1,30}:\s*/u;

function phrasesIn(text: string): Caption[] {
  const words = [...text.matchAll(/[\p{L}\d]+(?:['’]s)?/gu)].map(({ 0: word, index }) => ({
    key: /\p{L}/u.test(word) ? keyOf(word) : word,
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
function joined(first: Caption, second: Caption, text: string): Caption | undefined {
  const between = text.slice(first.end, second.start);
  const hasJoiner = JOINER.test(between);
  if (!hasJoiner && !/^\.? ?$/.test(between)) return undefined;
  if (first.party && second.party && first.party !== second.party) {
    const isOnePerson = [first, second].every(
      ({ party }) => party === 'buyer' || party === 'recipient',
    );
    return hasJoiner && isOnePerson ? { ...first, party: 'recipient', end: second.end } : undefined;
  }
  if ([first, second].every(({ topic }) => topic === 'cod' || topic === 'due')) {
    return { ...first, topic: 'cod', end: second.end };
  }
  if (first.topic === 'cod' && between.includes('(')) return undefined;
  // "Poštarina za naplatu: 3,50" is still the postage.
  const hasValue = /^\W*(?:eur\W*)?\d/i.test(text.slice(second.end));
  if (
    first.topic === 'figure' &&
    first.reach === 'anywhere' &&
    second.topic &&
    !isContactTopic(second.topic) &&
    hasValue
  ) {
    return { ...first, end: second.end };
  }
  const differ = first.topic && second.topic && first.topic !== second.topic;
  const isRepeat = first.topic === second.topic && isContactTopic(first.topic);

  const isQualified = first.reach === 'qualifier' || second.reach === 'qualifier';
  if (!hasJoiner && !isRepeat && (differ || !isQualified)) return undefined;
  const topic =
    differ && isContactTopic(first.topic) && isContactTopic(second.topic)
      ? 'details'
      : (first.topic ?? second.topic);
  // "Potpis primaoca" does not begin the recipient's details.
  const party = !topic || isContactTopic(topic) ? (first.party ?? second.party) : undefined;
  return { party, topic, reach: 'anywhere', start: first.start, end: second.end };
}

function captionsIn(text: string): Caption[] {
  const candidates = phrasesIn(text).reduce<Caption[]>((all, next) => {
    const last = all.at(-1);
    const both = last && joined(last, next, text);
    return both ? [...all.slice(0, -1), both] : [...all, next];
  }, []);
  const rest = candidates.reduceRight(
    (left, { start, end }) => left.slice(0, start) + left.slice(end),
    text,
  );
  const isAllCaptions = !/[\p{L}\d]/u.test(rest.replace(/\([^)]*\)|^\d\d?[.)]|\d[.)] /g, ''));

  const captions: Caption[] = [];
  for (const candidate of candidates) {
    const { start, end, reach, topic, party } = candidate;
    const [before, after] = [text.slice(0, start), text.slice(end)];
    const previous = captions.at(-1);
    const isFirst = NUMBERING.test(before) || /^(?:molimo|please) $/i.test(before);
    const isInRemark = previous?.topic === 'remark' && topic !== 'cod' && !(isAllCaptions && topic);
    const standsOut = /^[\p{Lu} ]+$/u.test(text.slice(start, end)) && /\p{Ll}/u.test(after);
    const isInReach = {
      anywhere: true,
      qualifier: true,
      start: isFirst || /[,|·•] *$/.test(before),
      alone:
        isFirst &&
        party !== undefined &&
        (standsOut || /^ 8\d{4} /.test(after) || isPerson(after.split(',')[0] ?? '')),
    }[reach];
    if (!COLON.test(after) && (isInRemark || !(isInReach || isAllCaptions))) continue;
    if (previous && start < previous.end) continue;
    // "Mob Shop" and "Info Sistemi d.o.o." are firms.
    const mayBeFirm =
      topic === 'phone' ||
      topic === 'figure' ||
      party === 'carrier' ||
      (reach === 'alone' && previous);
    if (mayBeFirm && !COLON.test(after) && !/\d/.test(after) && isFirm(text.slice(start))) continue;
    captions.push({
      ...candidate,
      start: isFirst ? 0 : start,
      end: end + (CAPTION_END.exec(after)?.[0].length ?? 0),
    });
  }
  return withUnknownWords(text, captions);
}

/** Words before the first colon are a caption, whether or not the vocabulary has them all. */
function withUnknownWords(text: string, captions: Caption[]): Caption[] {
  const end = UP_TO_A_COLON.exec(text)?.[0].length ?? 0;
  const [first, ...others] = captions;
  if (end === 0 || captions.some((caption) => caption.start < end && caption.end >= end))
    return captions;
  if (first?.start !== 0) {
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

/** Cuts a line before each of its captions. */
export function toSegments(line: Line): Segment[] {
  const { text } = line;
  const captions: (Meaning & { start: number; end: number })[] = captionsIn(text);
  const quantityAt =
    captions.length === 0 ? QUANTITY_AT_THE_END.exec(text)?.[1]?.length : undefined;
  if (quantityAt) captions.push({ start: quantityAt, end: quantityAt });
  const starts = captions[0]?.start === 0 ? captions : [{ start: 0, end: 0 }, ...captions];
  return starts.map(({ party, topic, start, end }, index) => {
    const stop = starts[index + 1]?.start ?? text.length;
    const value = text
      .slice(end, stop)
      .replace(/[\s|·•]+$|\s\/\s*$/, '')
      .trim();
    return {
      ...slice(line, start, stop),
      line,
      party,
      topic,
      caption: text.slice(start, end),
      text: value,
    };
  });
}

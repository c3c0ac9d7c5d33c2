/** With a scheme, or a bare host and a path. It runs on past a space, as a number may. */
const LINK = /(?:\b[a-z]{2,20}:\/\/|^(?:[\w-]+\.)+[a-z]{2,}(?=[/?]))[^\p{Cc}"'<>|]*/giu;
/** Not `-`, `/`, `.` or `_`, which numbers have inside them and before a piece's suffix. */
const SEPARATORS = /[\p{Cc}|;,:=&?#*^~"'<>{}[\]]/u;
/** Which piece of a shipment this is: 2, or 2/3. Each piece is a parcel of its own. */
const PIECE = /^\d{1,3}(\/\d{1,3})?$/;
/** A phone number can equal a tracking number by chance. */
const PHONE = /\b(tel|telefon|phone|mob|mobile|sms|smsto)["']?[:=] ?["']?[\d +/-]+/gi;
/** Long enough not to be the letters of a spaced number, as in RB 100000002 ME. */
const PLAIN_WORD = /^\p{L}{4,}\.?$/u;

/** Tracking numbers are ASCII, and `decodeURIComponent` throws on a stray `%`. */
const decode = (text: string) =>
  text.replace(/%([0-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

const segmentsOf = (path: string) =>
  path
    .replace(/\.[a-z]{3,4}$/, '')
    .split('/')
    .filter((_, at, segments) => !PIECE.test(segments[at + 1] ?? ''));

/** The parts of the path, the query and the fragment. The host names no parcel. */
const partsOf = (link: string) =>
  link
    .replace(/^(\w+:\/\/)?[^/?# ]*/, '')
    .split(/[?#&;]/)
    .flatMap((part) => (/^[^/]*=/.test(part) ? part.replace(/\+/g, ' ') : segmentsOf(part)))
    .map(decode)
    // A redirect holds the real link, percent-encoded.
    .flatMap((part) => (part.includes('://') ? segmentsOf(part) : part))
    .flatMap((part) => part.split(SEPARATORS));

/** The words of a field that cannot be a part of a longer number written with spaces. */
const loneWordsOf = (field: string) =>
  field
    .split(/\s+/)
    .filter((_, at, words) =>
      [words[at - 1], words[at + 1]].every((beside) => !beside || PLAIN_WORD.test(beside)),
    );

const withLoneWords = (field: string) => [field, ...loneWordsOf(field)];

export const withoutPhones = (code: string) => code.replace(PHONE, '|');

export const fieldsOfLinks = (code: string) =>
  (code.match(LINK) ?? []).flatMap(partsOf).flatMap(withLoneWords);

/** The values of a record, be it separated, keyed, JSON or in lines, apart from its links. */
export function fieldsOfRecord(code: string): string[] {
  const fields = code
    .replace(LINK, '|')
    .split(SEPARATORS)
    .map((field) => field.trim())
    .filter(Boolean);
  if (fields.length === 2 && PIECE.test(fields[1] ?? '')) return [];
  return fields.flatMap(withLoneWords);
}

const CYRILLIC = 'абвгдђежзијклљмнњопрстћуфхцчџш';
const LATIN = 'a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š'.split(' ');

const IN_LATIN = new Map([...CYRILLIC].map((letter, index) => [letter, LATIN[index]]));
// The Icelandic eth looks the same and is common in real data.
IN_LATIN.set('ð', 'đ');

/** Lower-case Latin script, with diacritics kept. */
export const toLowerLatin = (text: string): string =>
  text.toLowerCase().replace(/[ð\u0430-\u045f]/g, (letter) => IN_LATIN.get(letter) ?? letter);

/** Letters that Unicode does not take apart into a plain letter and a mark, as people type them. */
const TYPED_AS: Record<string, string> = {
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ħ: 'h',
};

/** One spelling for every way of typing the same words: Đurović, djurovic, durovic, Ђуровић. */
export const fold = (text: string): string =>
  toLowerLatin(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ|dj/g, 'd')
    .replace(/[ıłøßæœþħ]/g, (letter) => TYPED_AS[letter] ?? letter)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

/** Also without spaces, for text whose word breaks cannot be trusted: Herceg-Novi, HercegNovi. */
export const squeeze = (text: string): string => fold(text).replace(/ /g, '');

const ALPHABET = 'a b c č ć d dž đ e f g h i j k l lj m n nj o p q r s š ś t u v w x y z ž ź';
const RANK = new Map(
  ALPHABET.split(' ').map((letter, index) => [letter, String.fromCharCode(0x100 + index)]),
);

/** Compared with `<`, these keys follow the Montenegrin alphabet, and 2 comes before 10. */
export const sortKey = (text: string): string =>
  toLowerLatin(text)
    .normalize('NFC')
    .replace(/\d+|dž|lj|nj|[a-zčćđšśžź]/g, (piece) => RANK.get(piece) ?? piece.padStart(6, '0'));

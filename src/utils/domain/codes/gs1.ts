/** FNC1, which ends an element of varying length, reaches the app as a group separator. */
const FNC1 = '\u001d';
/** The symbology prefixes of GS1-128, DataBar, GS1 DataMatrix and GS1 QR. */
const GS1_PREFIX = /^\](C1|e0|d2|Q3)/;

/** An application identifier and its value: first those of a fixed length, then the others. */
const ELEMENTS = [
  /^(00)(\d{18})/,
  /^(0[12])(\d{14})/,
  /^(1[1-7]|3[1-6]\d\d)(\d{6})/,
  /^(41\d)(\d{13})/,
  /^(10|2[12]|3[07]|9\d|2[45]\d|4[02]\d|[78]\d{3})(\P{Cc}{4,}|\P{Cc}+(?=\p{Cc}))/u,
];
const BRACKETED = /\((\d{2,4})\)([^(]+)/g;

/** SSCC, GTIN, serial, consignment and shipment numbers, and the carriers' own identifiers. */
const NAMES_A_PARCEL = /^(00|01|21|401|402|9[1-9])$/;

type Element = [identifier: string, value: string];

export function hasCheckDigit(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, at) => Number(digit) * (at % 2 ? 3 : 1));
  return weighted.reduce((sum, one) => sum + one, 0) % 10 === 0;
}

/** Nothing, unless the whole code reads as elements. */
function elementsOf(code: string): Element[] {
  const elements: Element[] = [];
  for (let rest = code; rest;) {
    if (rest.startsWith(FNC1)) rest = rest.slice(1);
    else {
      const [whole, identifier, value] = ELEMENTS.map((one) => one.exec(rest)).find(Boolean) ?? [];
      if (!whole || !identifier || !value) return [];
      elements.push([identifier, value]);
      rest = rest.slice(whole.length);
    }
  }
  return elements;
}

/**
 * In a code that is not marked as GS1, any number may begin like an identifier, so the value's form
 * must fit too.
 */
function isUnmistakable([identifier, value]: Element): boolean {
  if (identifier === '401') return /^[A-Z]/.test(value);
  if (identifier === '402') return value.length === 17 && hasCheckDigit(value);
  if (identifier === '92') return value.length === 20 && hasCheckDigit(identifier + value);
  return identifier === '00' || (identifier === '01' && hasCheckDigit(value));
}

/** UPC-A, EAN-13 and GTIN-14 are one number, padded with zeros. Scanners differ in which they give. */
function paddingsOf(digits: string): string[] {
  if (!/^\d{12,14}$/.test(digits) || !hasCheckDigit(digits)) return [];
  return [digits.replace(/^0/, ''), digits.replace(/^00/, ''), digits.padStart(13, '0')];
}

/** The numbers in a GS1 code, each with and without its identifier, since offices keep either. */
export function numbersInGs1(code: string): string[] {
  const data = code.replace(/^\][a-z][\da-z]|[ \r\n]/gi, '');
  if (/^\d{12,13}$/.test(data) && hasCheckDigit(data)) return paddingsOf(data);
  if (/^\d{18}$/.test(data) && hasCheckDigit(data)) return [`00${data}`];

  const isBracketed = /^\(\d{2,4}\)/.test(data);
  const isMarked = isBracketed || GS1_PREFIX.test(code) || data.includes(FNC1);
  const elements = isBracketed
    ? [...data.matchAll(BRACKETED)].map(([, id = '', value = '']): Element => [id, value])
    : elementsOf(data);
  return elements
    .filter((element) => (isMarked ? NAMES_A_PARCEL.test(element[0]) : isUnmistakable(element)))
    .flatMap(([identifier, value]) => [
      value,
      identifier + value,
      `(${identifier})${value}`,
      ...(identifier === '01' ? paddingsOf(value) : []),
    ]);
}

/** DPD: a postcode of seven places, the number, the service and the country. */
export const DPD_BARCODE = /^%[\dA-Z]{7}([\dA-Z]{8,})\d{6}$/;

/** Barcodes that wrap the number in routing data. Each fixes where the number starts and ends. */
const LAYOUTS = [
  DPD_BARCODE,
  // The same as it is printed under the bars, where a check character may follow.
  /^[\dA-Z]{7}(\d{14})\d{6}[\dA-Z]?$/,
  // USPS and others: 420, then a postcode of five or nine digits.
  /^420\d{5}(\d{20}|9\d{21}|9\d{25}|[A-Z][\dA-Z]+)$/,
  /^420\d{9}(9\d{21})$/,
  // FedEx: the barcodes of 34, 32 and 22 digits.
  /^(?:1\d|96)\d{18}00(\d{12})$/,
  /^3\d{15}(\d{12})\d{4}$/,
  /^96\d{5}(\d{15})$/,
  // DHL: the data identifier J before a licence plate.
  /^J(JD\d{16,20})$/,
];

export function numbersInRouting(code: string): string[] {
  const data = code.replace(/[\s\p{Cc}]/gu, '').toUpperCase();
  return LAYOUTS.flatMap((layout) => layout.exec(data)?.[1] ?? []);
}

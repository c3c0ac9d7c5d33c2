import type { Shipment } from '../model.ts';
import { squeeze, sortKey, toLowerLatin } from '../script.ts';

export interface Neighborhood {
  /** Null gathers the shipments that name none. */
  name: string | null;
  shipments: Shipment[];
}

export interface City {
  name: string;
  neighborhoods: Neighborhood[];
}

function sortBy<T>(items: T[], keyOf: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** Keeps a name typed with care, and tidies one in capitals, lower case or Cyrillic. */
function tidy(spelling: string): string {
  const name = spelling.trim().replace(/\s+/g, ' ').normalize('NFC');
  const latin = toLowerLatin(name);
  if (latin === name.toLowerCase() && /^\P{Ll}.*\p{Ll}/u.test(name)) return name;
  return latin.replace(/ [ivx]+$|(?:^|[ -])(?!na )\p{L}/gu, (start) => start.toUpperCase());
}

/** Diacritics and spaces are what hurried typing drops. */
const fullness = (name: string) => name.replace(/[^čćđšž ]/gi, '').length;

/** Groups by a place however it is spelled, under its fullest spelling. The nameless come last. */
function groupByPlace(shipments: readonly Shipment[], placeOf: (shipment: Shipment) => string) {
  const groups = new Map<string, { name: string; shipments: Shipment[] }>();
  const bySpelling = new Map<string, Shipment[]>();

  for (const shipment of shipments) {
    const spelling = placeOf(shipment);
    if (!bySpelling.has(spelling)) {
      const [key, name] = [squeeze(spelling), tidy(spelling)];
      const group = groups.get(key) ?? { name: key && name, shipments: [] };
      if (key && fullness(name) > fullness(group.name)) group.name = name;
      groups.set(key, group);
      bySpelling.set(spelling, group.shipments);
    }
    bySpelling.get(spelling)?.push(shipment);
  }
  return sortBy([...groups.values()], ({ name }) => (name ? sortKey(name) : '\uffff'));
}

/** The route by city, then neighbourhood, then address, so that one street's stops are adjacent. */
export function groupRoute(shipments: readonly Shipment[]): City[] {
  return groupByPlace(shipments, ({ city }) => city).map((city) => ({
    name: city.name,
    neighborhoods: groupByPlace(city.shipments, ({ neighborhood }) => neighborhood ?? '').map(
      (area) => ({
        name: area.name || null,
        shipments: sortBy(area.shipments, ({ address }) => sortKey(address)),
      }),
    ),
  }));
}

import { sortBy } from '../lists.ts';
import type { Shipment } from '../model.ts';
import { findPlace } from '../places.ts';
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

/** A neighbourhood of a city. The stops of one share one object. */
export interface Area {
  /** The same from day to day, however the names are spelled. */
  key: string;
  city: string;
  neighborhood: string | null;
  isWholeCity: boolean;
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
function groupByPlace(
  shipments: readonly Shipment[],
  placeOf: (shipment: Shipment) => string,
  nameOf: (spelling: string) => string,
) {
  const groups = new Map<string, { name: string; shipments: Shipment[] }>();
  const bySpelling = new Map<string, Shipment[]>();

  for (const shipment of shipments) {
    const spelling = placeOf(shipment);
    if (!bySpelling.has(spelling)) {
      const name = nameOf(spelling);
      const key = squeeze(name);
      const group = groups.get(key) ?? { name: key && name, shipments: [] };
      if (key && fullness(name) > fullness(group.name)) group.name = name;
      groups.set(key, group);
      bySpelling.set(spelling, group.shipments);
    }
    bySpelling.get(spelling)?.push(shipment);
  }
  return sortBy([...groups.values()], ({ name }) => (name ? sortKey(name) : '\uffff'));
}

/** One name for a city, with or without its postcode. */
export const cityName = (spelling: string) =>
  findPlace(spelling) ?? tidy(spelling.replace(/\d{5}/, ''));

/** The route by city and neighbourhood, both in alphabetical order. */
export function groupRoute(shipments: readonly Shipment[]): City[] {
  return groupByPlace(shipments, ({ city }) => city, cityName).map((city) => ({
    name: city.name,
    neighborhoods: groupByPlace(city.shipments, ({ neighborhood }) => neighborhood ?? '', tidy).map(
      (area) => ({ ...area, name: area.name || null }),
    ),
  }));
}

/** By shipment id, in the order of `groupRoute`. */
export function areasOf(shipments: readonly Shipment[]): Map<string, Area> {
  const areas = new Map<string, Area>();
  for (const { name: city, neighborhoods } of groupRoute(shipments)) {
    for (const { name, shipments: inArea } of neighborhoods) {
      const key = `${squeeze(city)}/${squeeze(name ?? '')}`;
      const isWholeCity = !name && neighborhoods.length === 1;
      const area = { key, city, neighborhood: name, isWholeCity };
      for (const { id } of inArea) areas.set(id, area);
    }
  }
  return areas;
}

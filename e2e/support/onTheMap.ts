import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { DemoParcel } from '../../server/demo/parcels';
import type { Point } from '../../src/utils/domain/stopOrder';

const PODGORICA: Point = { lat: 42.44, lng: 19.26 };
const TOWNS: Record<string, Point> = {
  Nikšić: { lat: 42.77, lng: 18.95 },
  Bar: { lat: 42.1, lng: 19.1 },
  Budva: { lat: 42.29, lng: 18.84 },
  'Herceg Novi': { lat: 42.45, lng: 18.54 },
  Danilovgrad: { lat: 42.55, lng: 19.11 },
};
/** In ten-thousandths of a degree, each about ten metres. */
const [TOWN_RADIUS, AREA_RADIUS] = [200, 60];

/** Of every ten parcels, nine get coordinates, and the third goes to the door of the first. */
export function onTheMap<Parcel extends DemoParcel>(parcels: Parcel[], seed: number): Parcel[] {
  const random = xoroshiro128plus(seed);
  const near = ({ lat, lng }: Point, radius: number) => ({
    lat: (Math.round(lat * 1e4) + uniformInt(random, -radius, radius)) / 1e4,
    lng: (Math.round(lng * 1e4) + uniformInt(random, -radius, radius)) / 1e4,
  });
  const areas = new Map<string, Point>();

  const located = parcels.map((parcel, index) => {
    const key = `${parcel.city}/${parcel.neighborhood}`;
    const centre = areas.get(key) ?? near(TOWNS[parcel.city] ?? PODGORICA, TOWN_RADIUS);
    areas.set(key, centre);
    return index % 10 === 9 ? parcel : { ...parcel, ...near(centre, AREA_RADIUS) };
  });
  return located.map((parcel, index) => {
    const first = index % 10 === 2 && located[index - 2];
    if (!first) return parcel;
    const { recipientName, recipientPhone, address, city, neighborhood, lat, lng } = first;
    return { ...parcel, recipientName, recipientPhone, address, city, neighborhood, lat, lng };
  });
}

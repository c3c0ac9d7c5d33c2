import type { Area } from '../../../utils/domain/courier/grouping';
import type { Messages } from '../../../utils/i18n';

/** The city, and then the neighbourhood unless the city has none. */
export function areaNames(t: Messages, area: Area): [city: string, neighborhood?: string] {
  const city = area.city || t.route.noCity;
  return area.isWholeCity ? [city] : [city, area.neighborhood ?? t.route.otherAreas];
}

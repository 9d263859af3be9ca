type DistanceUnit = 'mi' | 'km';

const KILOMETRES_PER_UNIT: Record<DistanceUnit, number> = { mi: 1.609344, km: 1 };

/** Returns the unit of road distances in `country` (ISO 3166-1 alpha-2). */
function getDistanceUnit(country: string | undefined): DistanceUnit {
  return country === 'US' || country === 'GB' ? 'mi' : 'km';
}

/** Converts `distance`, given in the unit of `country`, to whole kilometres. */
export function convertToKilometres(distance: number, country: string | undefined): number {
  return Math.round(distance * KILOMETRES_PER_UNIT[getDistanceUnit(country)]);
}

/** Formats `kilometres` in the unit of `country`: "9 mi", "14 km". */
export function formatDistance(kilometres: number, country: string | undefined): string {
  const unit = getDistanceUnit(country);
  const distance = Math.round(kilometres / KILOMETRES_PER_UNIT[unit]);
  return distance < 1 ? `under 1 ${unit}` : `${distance.toLocaleString('en')} ${unit}`;
}

const FEET_PER_METRE = 3.28084;
const FEET_PER_MILE = 5280;

const toTen = (value: number): number => Math.max(10, Math.round(value / 10) * 10);

/** In feet and miles on a campus in the United States, and in metres elsewhere. */
export function formatDistance(metres: number, locale: string): string {
  const tenths = (value: number): string => value.toLocaleString(locale, { maximumFractionDigits: 1 });
  if (!/-US\b/i.test(locale))
    return toTen(metres) < 1000 ? `${toTen(metres)} m` : `${tenths(metres / 1000)} km`;
  const feet = metres * FEET_PER_METRE;
  return toTen(feet) < 1000 ? `${toTen(feet)} ft` : `${tenths(feet / FEET_PER_MILE)} mi`;
}

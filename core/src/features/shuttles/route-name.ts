import type { ShuttleRoute } from './contract';

export const getRouteName = ({ shortName, longName }: ShuttleRoute): string => longName || shortName;

/** The text of a route's badge: `shortName` if it has at most four characters, otherwise initials. */
export function abbreviateRoute(route: ShuttleRoute): string {
  if (route.shortName && route.shortName.length <= 4) return route.shortName;
  const initials =
    (route.shortName || route.longName).match(/[\p{L}\p{N}]+/gu)?.map(([first]) => first) ?? [];
  return initials.slice(0, 3).join('').toUpperCase();
}

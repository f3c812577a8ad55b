import type { ShuttleRoute } from './contract';

export const routeName = ({ shortName, longName }: ShuttleRoute): string => longName || shortName;

/** What fits on a route's badge: its short name if that is short indeed, or else its initials. */
export function routeMark(route: ShuttleRoute): string {
  if (route.shortName && route.shortName.length <= 4) return route.shortName;
  const initials =
    (route.shortName || route.longName).match(/[\p{L}\p{N}]+/gu)?.map(([first]) => first) ?? [];
  return initials.slice(0, 3).join('').toUpperCase();
}

import type { GameFields } from '@campus/core/features/athletics/content';
import { searchText } from '@campus/core/search-text';
import type { ContentRecord } from '../../content/content-table';

export type Venue = ContentRecord<'venues'>;
export type MatchVenue = (game: Pick<GameFields, 'venueId' | 'site' | 'locationName'>) => Venue | undefined;

const BETWEEN_PARTS = /[,;|/()]| [-–—] /;

/**
 * Finds a game's venue in text such as "Springfield, Ill., Lee Field at Alumni Stadium". A name must be a
 * whole part of the text, since "Memorial Stadium" is not "American Legion Memorial Stadium".
 */
export function venueMatcher(venues: readonly Venue[]): MatchVenue {
  const byName = new Map([
    ...venues.flatMap((venue) => venue.aliases.map((alias) => [searchText(alias), venue] as const)),
    ...venues.map((venue) => [searchText(venue.name), venue] as const),
  ]);
  byName.delete('');
  return ({ venueId, site, locationName }) => {
    if (venueId) return venues.find(({ id }) => id === venueId);
    // The opponent may well have an "Alumni Stadium" too.
    if (site === 'away') return undefined;
    const parts = locationName.split(BETWEEN_PARTS);
    return [locationName, ...parts, ...parts.flatMap((part) => part.split(' at '))]
      .map((name) => byName.get(searchText(name)))
      .find(Boolean);
  };
}

export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 game" or "3 games". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${pluralize(count, singular, plural)}`;
}

/** "No results", "1 result" or "3 results". */
export function formatMatchCount(count: number, singular: string): string {
  return `${count || 'No'} ${pluralize(count, singular)}`;
}

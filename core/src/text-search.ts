import { searchText } from './search-text';

/**
 * Builds an in-memory search in which every query word must be a prefix of a word in one of the item's texts.
 * `getTexts` returns the title first: items that match by title rank ahead of the rest.
 */
export function createTextSearch<T>(
  items: readonly T[],
  getTexts: (item: T) => (string | null)[],
): (query: string) => T[] {
  const index = items.map((item) => {
    // The leading space makes `includes` match only at the start of a word.
    const texts = getTexts(item).map((text) => ` ${searchText(text ?? '')}`);
    return { item, title: texts[0] ?? '', fullText: texts.join('') };
  });

  return (query) => {
    const words = searchText(query).split(' ').filter(Boolean);
    if (words.length === 0) return [];
    const matchesAllWords = (text: string): boolean => words.every((word) => text.includes(` ${word}`));
    function getRank(title: string): number {
      if (title.startsWith(` ${words.join(' ')}`)) return 0;
      return matchesAllWords(title) ? 1 : 2;
    }
    return index
      .filter(({ fullText }) => matchesAllWords(fullText))
      .map(({ item, title }) => ({ item, rank: getRank(title) }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  };
}

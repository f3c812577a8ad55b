const SHORTEST_CORRECTED = 2;

/** Whether one letter was added, dropped or changed, or two neighbours swapped. */
export function isOneTypoApart(a: string, b: string): boolean {
  if (a === b) return false;
  let same = 0;
  while (a[same] === b[same]) same++;
  const restAgrees = (skipA: number, skipB: number): boolean =>
    a.length - skipA === b.length - skipB && a.endsWith(b.slice(same + skipB));
  const swapped = a[same] === b[same + 1] && a[same + 1] === b[same];
  return restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1) || (swapped && restAgrees(2, 2));
}

/** What a typed word may have been meant as: each guess is a known word, or two that ran together. */
export type Speller = (typed: string) => string[][];

/**
 * Names share few distinct words, so comparing a typo with those is far quicker than comparing it with every
 * name, and unlike trigrams it also finds short ones.
 */
export function spellerOf(words: readonly string[]): Speller {
  const known = new Set(words);
  // One typo leaves the first letter or the last as it was.
  const shelves = new Map<string, string[]>();
  const shelvesOf = (word: string, length: number): string[] => [
    `${length}<${word[0]}`,
    `${length}>${word.at(-1)}`,
  ];
  for (const word of words) {
    for (const name of shelvesOf(word, word.length)) {
      if (!shelves.get(name)?.push(word)) shelves.set(name, [word]);
    }
  }

  return (typed) => {
    if (typed.length < SHORTEST_CORRECTED) return [];
    const near = [-1, 0, 1]
      .flatMap((longer) => shelvesOf(typed, typed.length + longer))
      .flatMap((name) => shelves.get(name)?.filter((word) => isOneTypoApart(typed, word)) ?? []);
    const pairs = Array.from({ length: typed.length }, (_, cut) => [
      [typed.slice(0, cut), typed.slice(cut)],
      [typed.slice(0, cut), typed.slice(cut + 1)],
    ])
      .flat()
      .filter((pair) => pair.every((word) => word.length > 1 && known.has(word)));
    return [...[...new Set(near)].map((word) => [word]), ...pairs];
  };
}

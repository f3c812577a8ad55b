const MIN_WORD_LENGTH = 2;
const MAX_WORD_LENGTH = 30;
// Ideographic scripts, which start above this range, have too many characters to enumerate.
const ALPHABETIC_LETTER = /[a-z\u00c0-\u0fff]/;

/** Returns corrections for a misspelt word. Each is one known word, or two that were typed without their space. */
export type SuggestCorrections = (word: string) => string[][];

/** Maps each prefix of `words` to the letters that can follow it. */
function indexNextLetters(words: Iterable<string>): Map<string, string> {
  const nextLetters = new Map<string, string>();
  for (const word of words) {
    for (let index = 0; index < word.length; index++) {
      const [prefix, letter] = [word.slice(0, index), word.charAt(index)];
      const letters = nextLetters.get(prefix) ?? '';
      if (!letters.includes(letter) && ALPHABETIC_LETTER.test(letter))
        nextLetters.set(prefix, letters + letter);
    }
  }
  return nextLetters;
}

/** The strings that are one deletion, transposition, substitution or insertion away from `word`, and may be known. */
function listEdits(word: string, nextLetters: ReadonlyMap<string, string>): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const current = word.charAt(index);
    const tail = word.slice(index + 1);
    edits.push(head + tail, head + tail.charAt(0) + current + tail.slice(1));
    for (const letter of nextLetters.get(head) ?? '')
      edits.push(head + letter + tail, head + letter + current + tail);
  }
  return edits;
}

/** Every split of `word` in two, where the space was omitted or mistyped as a letter. */
function listSplits(word: string): string[][] {
  return [...word].flatMap((_, index) => [
    [word.slice(0, index), word.slice(index)],
    [word.slice(0, index), word.slice(index + 1)],
  ]);
}

/** The cost of a lookup does not grow with the vocabulary, and unlike trigrams it also corrects short names. */
export function createSpellChecker(words: readonly string[]): SuggestCorrections {
  const vocabulary = new Set(words.filter((word) => word.length >= MIN_WORD_LENGTH));
  const nextLetters = indexNextLetters(vocabulary);
  const isKnown = (word: string): boolean => vocabulary.has(word);

  return (word) => {
    if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) return [];
    const edits = new Set(listEdits(word, nextLetters).filter(isKnown));
    edits.delete(word);
    return [...[...edits].map((edit) => [edit]), ...listSplits(word).filter((pair) => pair.every(isKnown))];
  };
}

import { searchText } from '../../search-text';
import type { Candidate } from './contract';

const MIN_LIKELY_SCORE = 0.5;
const MIN_LIKELY_MARGIN = 0.1;

export interface AliasedRecord {
  id: string;
  name: string;
  aliases: string[];
}

function getTrigrams(text: string): Set<string> {
  const trigrams = new Set<string>();
  for (const word of searchText(text).split(' ').filter(Boolean)) {
    const padded = `  ${word} `;
    for (let index = 0; index + 3 <= padded.length; index++) trigrams.add(padded.slice(index, index + 3));
  }
  return trigrams;
}

/** From 0 to 1. Coverage of the smaller set weighs more, so that substrings and abbreviations score high. */
function getSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((trigram) => second.has(trigram)).length;
  if (sharedCount === 0) return 0;
  const smallerCoverage = sharedCount / Math.min(first.size, second.size);
  const largerCoverage = sharedCount / Math.max(first.size, second.size);
  return 0.75 * smallerCoverage + 0.25 * largerCoverage;
}

/** Sorts `records` by similarity to `text`. The first is `likely` only with a margin, since "Hall" resembles many names. */
export function rankCandidates(text: string, records: AliasedRecord[]): Candidate[] {
  const textTrigrams = getTrigrams(text);
  const ranked = records
    .map(({ id, name, aliases }) => ({
      id,
      name,
      score: Math.max(...[name, ...aliases].map((alias) => getSimilarity(textTrigrams, getTrigrams(alias)))),
    }))
    .sort((a, b) => b.score - a.score);
  const threshold = Math.max(MIN_LIKELY_SCORE, (ranked[1]?.score ?? 0) + MIN_LIKELY_MARGIN);
  return ranked.map(({ id, name, score }) => ({ id, name, likely: score >= threshold }));
}

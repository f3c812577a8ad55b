import { DAY, isoInstant } from '@campus/core/campus-time';
import type { DirectoryFields } from '@campus/core/features/directory/content';
import { MAX_RESULTS } from '@campus/core/features/directory/contract';
import { searchText } from '@campus/core/search-text';
import type { Context } from '../../context';
import { createSpellChecker } from './spelling';

const FUZZY_BELOW_MATCH_COUNT = 5;
const MIN_FUZZY_QUERY_LENGTH = 3;
const MAX_QUERY_WORDS = 8;
const MIN_SELECTIVE_WORD_LENGTH = 3;

export interface DirectoryRecord {
  id: string;
  fields: DirectoryFields;
}

const selectLive = `select id, fields, search_name from directory where deleted_by is null and not draft
  and (publish_at is null or publish_at <= $1) and (expire_at is null or expire_at > $1)`;

// A subselect hides a parameter's value from the planner, so that PostgreSQL reuses one generic plan.
// Planning each call would take longer than executing it.
const inPrefixRange = 'between (select $2::text) and (select $3::text)';
// `is true` keeps the second tsquery out of the index scan. See `buildTsQueries`.
const matchesWords = (indexParameter: string, filterParameter: string): string =>
  `name_words(search_name) @@ (select ${indexParameter}::tsquery)
    and (name_words(search_name) @@ ${filterParameter}::tsquery) is true`;

// A short query matches tens of thousands of names. The B-tree indexes yield the first few in order,
// and the word index is read only when those do not fill the reply.
const prefixStatement = {
  name: 'directory by prefix',
  text: `
    with prefix_matches as (
      (${selectLive} and search_name ${inPrefixRange} order by search_name limit ${MAX_RESULTS})
      union all
      (${selectLive} and surname_first(search_name) ${inPrefixRange} and not starts_with(search_name, $2)
        order by surname_first(search_name) limit ${MAX_RESULTS})
    ), ranked as (
      select id, fields, search_name <> $2 as is_partial_name, not name_words(search_name) @@ $6::tsquery as is_partial_word,
        fields ->> 'kind' = 'person' as is_person, surname_first(search_name) as surname
      from (
        table prefix_matches
        union all (${selectLive} and ${matchesWords('$4', '$5')} and fields ->> 'kind' = 'department' limit 10)
        union all (${selectLive} and ${matchesWords('$4', '$5')} and (select count(*) from prefix_matches) < ${MAX_RESULTS} limit 200)
      ) as matches
    )
    select distinct on (is_partial_name, is_partial_word, is_person, surname, id) id, fields from ranked
    order by is_partial_name, is_partial_word, is_person, surname, id limit ${MAX_RESULTS}`,
};

const fuzzyStatement = {
  name: 'directory by corrected words',
  text: `
    select id, fields from (${selectLive} and ${matchesWords('$2', '$3')} limit 200) as matches
    order by ts_rank(name_words(search_name), $4::tsquery) desc, surname_first(search_name), id limit ${MAX_RESULTS}`,
};

/**
 * Joins `clauses`, one for each of `words`, into a tsquery for the index and another that filters its rows.
 * The first omits short words where it can, since the index would collect every name with such a prefix.
 */
function buildTsQueries(words: string[], clauses: string[]): [indexQuery: string, filterQuery: string] {
  const selective = clauses.filter((_, index) => Number(words[index]?.length) >= MIN_SELECTIVE_WORD_LENGTH);
  return [(selective.length > 0 ? selective : clauses).join('&'), clauses.join('&')];
}

function needsFuzzySearch(query: string, matches: DirectoryRecord[]): boolean {
  if (matches.length >= FUZZY_BELOW_MATCH_COUNT || query.length < MIN_FUZZY_QUERY_LENGTH) return false;
  return !matches.some(({ fields }) => searchText(fields.name) === query);
}

/**
 * Searches names by word prefix, in any word order. With few matches, it also allows one typo in each word.
 * `query` must be the output of `searchText`, which leaves no character that is special in a tsquery.
 */
export function createDirectorySearch({
  pool,
  hold,
  clock,
}: Context): (query: string) => Promise<DirectoryRecord[]> {
  const getSpellChecker = hold({
    tables: ['directory'],
    period: DAY,
    async load() {
      const { rows } = await pool.query<{ word: string }>(
        `select distinct string_to_table(search_name, ' ') as word from directory where deleted_by is null`,
      );
      return createSpellChecker(rows.map(({ word }) => word));
    },
  });
  const runStatement = async (
    statement: typeof prefixStatement,
    ...values: string[]
  ): Promise<DirectoryRecord[]> =>
    (await pool.query<DirectoryRecord>({ ...statement, values: [isoInstant(clock.now()), ...values] })).rows;

  async function searchFuzzily(words: string[]): Promise<DirectoryRecord[]> {
    const corrections = words.map(await getSpellChecker());
    if (corrections.flat().length === 0) return [];
    const clauses = corrections.map(
      (options, index) =>
        `(${[`${words[index]}:*`, ...options.map((option) => option.join('&'))].join('|')})`,
    );
    return runStatement(fuzzyStatement, ...buildTsQueries(words, clauses), words.join('|'));
  }

  return async (query) => {
    const words = query.split(' ').slice(0, MAX_QUERY_WORDS);
    const prefixClauses = words.map((word) => `${word}:*`);
    const matches = await runStatement(
      prefixStatement,
      query,
      `${query}\u{10ffff}`,
      ...buildTsQueries(words, prefixClauses),
      words.join('&'),
    );
    if (!needsFuzzySearch(query, matches)) return matches;

    const fuzzyMatches = (await searchFuzzily(words)).filter(
      ({ id }) => !matches.some((match) => match.id === id),
    );
    return [...matches, ...fuzzyMatches].slice(0, MAX_RESULTS);
  };
}

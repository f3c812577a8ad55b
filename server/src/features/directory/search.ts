import { DAY } from '@campus/core/campus-time';
import type { DirectoryFields } from '@campus/core/features/directory/content';
import { MAX_RESULTS } from '@campus/core/features/directory/contract';
import { searchText } from '@campus/core/search-text';
import type { Context } from '../../context';
import { spellerOf } from './spelling';

const ENOUGH_WITHOUT_GUESSING = 5;
const SHORTEST_GUESSED_QUERY = 3;
const MOST_WORDS = 8;

export interface Found {
  id: string;
  fields: DirectoryFields;
}

const live = `select id, fields, search_name from directory where deleted_by is null and not draft
  and coalesce(publish_at <= $1, true) and coalesce(expire_at > $1, true)`;

// A short query matches tens of thousands of names. Reading only the first few in index order keeps it quick,
// and the word index is asked for the rest only when those don't fill the reply.
const byPrefix = {
  name: 'directory by prefix',
  text: `
    with starting as (
      (${live} and search_name between $2 and $3 order by search_name limit ${MAX_RESULTS})
      union all
      (${live} and surname_first(search_name) between $2 and $3 and not starts_with(search_name, $2)
        order by surname_first(search_name) limit ${MAX_RESULTS})
    ), ranked as (
      select id, fields, search_name <> $2 as partial, not name_words(search_name) @@ $5::tsquery as unfinished,
        fields ->> 'kind' = 'person' as person, surname_first(search_name) as surname
      from (
        table starting
        union all (${live} and name_words(search_name) @@ $4::tsquery and fields ->> 'kind' = 'department' limit 10)
        union all (${live} and name_words(search_name) @@ $4 and (select count(*) from starting) < ${MAX_RESULTS} limit 200)
      ) as matches
    )
    select distinct on (partial, unfinished, person, surname, id) id, fields from ranked
    order by partial, unfinished, person, surname, id limit ${MAX_RESULTS}`,
};

const byGuess = {
  name: 'directory by guess',
  text: `
    select id, fields from (${live} and name_words(search_name) @@ $2::tsquery limit 200) as matches
    order by ts_rank(name_words(search_name), $3::tsquery) desc, surname_first(search_name), id limit ${MAX_RESULTS}`,
};

/** Searches names by the start of each word, in any order. With few matches, it also allows a typo in each word. */
export function directorySearch({ pool, hold, clock }: Context): (query: string) => Promise<Found[]> {
  const speller = hold({
    tables: ['directory'],
    period: DAY,
    async load() {
      const { rows } = await pool.query<{ word: string }>(
        `select distinct string_to_table(search_name, ' ') as word from directory where deleted_by is null`,
      );
      return spellerOf(rows.map(({ word }) => word));
    },
  });
  const find = async (statement: typeof byPrefix, ...values: string[]): Promise<Found[]> =>
    (await pool.query<Found>({ ...statement, values: [new Date(clock.now()), ...values] })).rows;

  return async (query) => {
    // Only letters and digits are left, so the words are safe inside a text search query.
    const typed = searchText(query);
    const words = typed.split(' ').slice(0, MOST_WORDS);
    const prefixes = words.map((word) => `${word}:*`);
    const matches = await find(byPrefix, typed, `${typed}\u{10ffff}`, prefixes.join('&'), words.join('&'));
    if (matches.length >= ENOUGH_WITHOUT_GUESSING || typed.length < SHORTEST_GUESSED_QUERY) return matches;

    const guesses = words.map(await speller());
    if (guesses.flat().length === 0) return matches;
    const anyGuess = guesses.map(
      (options, index) => `(${[prefixes[index], ...options.map((guess) => guess.join('&'))].join('|')})`,
    );
    const guessed = await find(byGuess, anyGuess.join('&'), words.join('|'));
    return [...matches, ...guessed.filter(({ id }) => !matches.some((match) => match.id === id))].slice(
      0,
      MAX_RESULTS,
    );
  };
}

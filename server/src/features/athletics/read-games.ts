import { webUrl } from '@campus/core/api/schemas';
import { type GameFields, RESULT_LENGTH } from '@campus/core/features/athletics/content';
import { type EventFields, eventTextLimits } from '@campus/core/features/events/fields';
import type { SourceRecord } from '../../imports/content-import';
import type { Reading } from '../../imports/reading';
import { schoolName } from './school-name';

// Sidearm Sports writes "[W] School Sport vs Opponent- Promotion", with two spaces in place of "vs" before a
// meet's name. Its description repeats that, and goes on with the result, broadcasts and links, a line each.
const PLAYED_MARK = /^\[([A-Z])\] */;
const MATCHUP = /^(.+?)( {2}| vs\.? | at | @ ) *(.+)$/i;
const LINK_LINE = /^(?:([\w ]+): )?(https?:\S+)$/;

type Matchup = Pick<GameFields, 'sport' | 'site' | 'opponent' | 'promotion'>;

const unmarked = (title: string): string => title.replace(PLAYED_MARK, '');

function readMatchup(heading: string, category: string): Matchup {
  const [, sport = '', joiner = '', rest] = MATCHUP.exec(heading.replace(/ +(vs\.?|at) /i, ' $1 ')) ?? [];
  if (!rest || sport.length > eventTextLimits.category)
    return { sport: category, site: 'meet', opponent: heading, promotion: '' };
  const [opponent = rest, ...promotion] = rest.split(/ ?[-–|] /);
  const site = /vs/i.test(joiner) ? 'home' : joiner.trim() ? 'away' : 'meet';
  return { sport, site, opponent, promotion: promotion.join(', ') };
}

function readLink(lines: string[], label: string): string | null {
  const link = lines.map((line) => LINK_LINE.exec(line)).find((found) => found?.[1] === label);
  return webUrl.safeParse(link?.[2]).data ?? null;
}

function readGame(event: EventFields, school: string): GameFields {
  const lines = event.description.split('\n').map((line) => line.trim());
  // The event's title has lost its double spaces, but the description's copy of it has not.
  const copy = lines[0]?.replace(/\s+/g, ' ') === event.title ? lines.shift() : undefined;
  const heading = unmarked(copy ?? event.title);
  const mark = PLAYED_MARK.exec(event.title)?.[1];
  const [next = ''] = lines;
  const isScore = mark && next.length <= RESULT_LENGTH && !/^(TV|Radio): |https?:/.test(next);
  const score = isScore ? lines.shift()?.replace(/^NTS$/, 'No team score') : undefined;
  return {
    ...event,
    ...readMatchup(
      heading.startsWith(`${school} `) ? heading.slice(school.length).trim() : heading,
      event.category,
    ),
    result: score || (mark && 'WLT'.includes(mark) ? mark : null),
    description: lines.filter((line) => !copy || !LINK_LINE.test(line)).join('\n'),
    ticketsUrl: readLink(lines, 'Tickets'),
    watchUrl: readLink(lines, 'Streaming Video'),
    venueId: null,
    checkInOpensAt: null,
    checkInClosesAt: null,
    pointsAwarded: null,
  };
}

export async function* readGames(reading: Reading): AsyncIterable<SourceRecord<GameFields>> {
  const { readCalendar } = await import('../events/icalendar/read-calendar');
  const { name, events } = await readCalendar(reading);
  const school = schoolName(
    name,
    events.map(({ fields }) => unmarked(fields.title)),
  );
  for (const event of events) yield { ...event, fields: readGame(event.fields, school) };
}

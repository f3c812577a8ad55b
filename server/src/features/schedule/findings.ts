import { dateAt } from '@campus/core/campus-time';
import type { Finding } from '@campus/core/content/finding';
import type { Context } from '../../context';
import { isOnline } from './class-places';
import type { Section } from './tables';
import { timetableOf } from './timetable';

const MOST_LISTED = 100;

/** The sections under each of their keys, the commonest key first. */
function tally(
  sections: Section[],
  keysOf: (section: Section) => string[],
): [key: string, sections: Section[]][] {
  const groups = new Map<string, Section[]>();
  for (const section of sections) {
    for (const key of new Set(keysOf(section))) {
      const group = groups.get(key) ?? [];
      group.push(section);
      groups.set(key, group);
    }
  }
  return [...groups].sort(([, a], [, b]) => b.length - a.length).slice(0, MOST_LISTED);
}

function naming(sections: Section[]): string {
  const codes = [...new Set(sections.map(({ record }) => record.code))];
  return codes.slice(0, 3).join(', ') + (codes.length > 3 ? ` and ${codes.length - 3} more` : '');
}

/** "WEST" of "WEST LECT 1", and "Old Gym" of "Old Gym 12". */
function buildingPart(location: string): string {
  return (
    /^[A-Z]{2,6}(?![a-zA-Z])/.exec(location)?.[0] ??
    (location.replace(/[\s,-]*(room )?\S*\d.*$/i, '') || location)
  );
}

export async function scheduleFindings(context: Context): Promise<Finding[]> {
  const { sections, terms, placeOf } = await timetableOf(context);
  const today = dateAt(context.campus.zone, context.clock.now());
  const current = [...sections.values()].filter(
    ({ term, record }) => (record.endDate ?? terms.get(term)?.endDate ?? today) >= today,
  );

  const unmatched = tally(current, ({ record }) =>
    record.meetings
      .filter(({ location }) => location && !isOnline(location) && !placeOf(location).buildingId)
      .map(({ location }) => buildingPart(location)),
  );
  const undated = tally(current, ({ term, record }) =>
    (record.startDate && record.endDate) || terms.has(term) ? [] : [term],
  );

  return [
    ...undated.map(([term, affected]): Finding => ({
      key: `term without dates ${term}`,
      group: 'Classes whose term has no dates',
      area: 'registrar',
      urgent: true,
      title: `Term ${term}`,
      detail: `No one sees ${naming(affected)} until this term is in the academic calendar.`,
      link: '/academicCalendar',
    })),
    ...unmatched.map(([text, affected]): Finding => ({
      key: `class room ${text}`,
      group: 'Class rooms that match no building',
      area: 'places',
      urgent: false,
      title: text,
      detail: `There is no map pin for ${naming(affected)}.`,
      alias: { type: 'buildings', text },
    })),
  ];
}

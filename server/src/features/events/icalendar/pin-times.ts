import { isoDate } from '@campus/core/api/schemas';
import type { CalendarText } from './split-calendar';

const TIME_PROPERTY = /^(DTSTART|DTEND|RECURRENCE-ID|EXDATE|RDATE)(;.*)?:([^:]*)$/;
const TIME_VALUE = /^(\d{4})(\d\d)(\d\d)(T([01]\d|2[0-3])[0-5]\d([0-5]\d|60)Z?)?$/;
const ZONE_PARAMETER = /;TZID=(?:"([^"]*)"|([^;]*))/i;
const UNNAMED_ZONE = /^(tzone:\/\/Microsoft|Customized Time Zone|\(no TZ description)/;

function checkValue(property: string, value: string): void {
  const [, year, month, day] = TIME_VALUE.exec(value) ?? [];
  if (!isoDate.safeParse(`${year}-${month}-${day}`).success)
    throw new Error(`Its ${property} is not a date or time such as 20270310 or 20270310T190000.`);
}

/**
 * An event as text that node-ical can't misread. Left alone, it takes a time with no zone to be in the
 * server's own, and 30 February to be a day in March.
 */
export function pinTimes(lines: string[], zones: CalendarText['zones'], campusZone: string): string {
  const definitions = new Set<string[]>();
  const pinned = lines.map((line) => {
    const [, property, parameters = '', list = ''] = TIME_PROPERTY.exec(line) ?? [];
    if (!property) return line;
    if (!list) return '';
    // Of a period, which only RDATE has, the start is enough.
    const values = list.split(',').map((value) => value.trim().replace(/\/.*/, '').toUpperCase());
    for (const value of values) checkValue(property, value);
    if (!values.some((value) => /T\d+$/.test(value))) return `${property}:${values.join()}`;

    const [, quoted, bare] = ZONE_PARAMETER.exec(parameters) ?? [];
    // Some programs put their own path before the zone's name, as in /mozilla.org/20050126_1/America/New_York.
    const zone = (quoted ?? bare ?? campusZone).replace(/^\/[^/]+\/[^/]+\//, '');
    if (UNNAMED_ZONE.test(zone)) {
      const definition = zones.get(zone);
      if (!definition) throw new Error(`The time zone "${zone}" is not defined in the file.`);
      definitions.add(definition);
    }
    return `${property};TZID="${zone}":${values.join()}`;
  });
  const defined = [...definitions].flatMap((zone) => ['BEGIN:VTIMEZONE', ...zone, 'END:VTIMEZONE']);
  return [...defined, 'BEGIN:VEVENT', ...pinned, 'END:VEVENT'].join('\n');
}

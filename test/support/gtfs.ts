import { zipSync } from 'fflate';

/** File contents by name. An undefined value omits the file. */
export type FeedFiles = Record<string, string | undefined>;

export const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

export const joinLines = (...lines: string[]) => `${lines.join('\n')}\n`;

function addMinutes(time: string, minutes: number) {
  const [startHours, startMinutes] = time.split(':').map(Number);
  const total = startHours! * 60 + startMinutes! + minutes;
  return `${Math.floor(total / 60)}:${String(total % 60).padStart(2, '0')}:00`;
}

/** The five basic files. The Blue Line leaves the Union daily at each of `startTimes`, and stops every 5 minutes. */
export function buildFeed(startTimes: string[] = ['14:30'], overrides: FeedFiles = {}): FeedFiles {
  const stopTimes = startTimes.flatMap((startTime, tripIndex) =>
    ['union', 'library', 'stadium'].map((stopId, stopIndex) => {
      const time = addMinutes(startTime, stopIndex * 5);
      return `T${tripIndex},${time},${time},${stopId},${stopIndex + 1}`;
    }),
  );
  return {
    'routes.txt': joinLines(
      'route_id,route_short_name,route_long_name,route_color',
      'blue,B,Blue Line,1F6FD0',
    ),
    'stops.txt': joinLines(
      'stop_id,stop_name,stop_lat,stop_lon',
      'union,Student Union,42.730,-75.305',
      'library,Main Library,42.731,-75.305',
      'stadium,Wren Stadium,42.734,-75.305',
    ),
    'calendar.txt': joinLines(CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20270101,20271231'),
    'trips.txt': joinLines(
      'route_id,service_id,trip_id',
      ...startTimes.map((_, index) => `blue,daily,T${index}`),
    ),
    'stop_times.txt': joinLines(STOP_TIMES_HEADER, ...stopTimes),
    ...overrides,
  };
}

export function zipFeed(files: FeedFiles) {
  const entries = Object.entries(files).flatMap(([name, text]) =>
    text === undefined ? [] : [[name, Buffer.from(text)]],
  );
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

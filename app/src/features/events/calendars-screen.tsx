import { dateAt } from '@campus/core/campus-time';
import { type AgendaItem, buildAgenda } from '@campus/core/features/events/agenda';
import { parseDateRange } from '@campus/core/features/events/date-range';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useCampus, useNow } from '../../data';
import { useForPersona } from '../../session';
import { Loaded, type Screens, useSetParams, ZoneNote } from '../../shell';
import { LoadMore } from '../../shell/load-more';
import { Chips, EmptyState, ListScreen, type Option, Segments, Skeleton, Stack } from '../../ui';
import { GameRow } from '../athletics/game-row';
import { DateFilter } from './date-filter';
import { EventRow } from './event-row';
import { type CalendarEvent, type CalendarName, useCalendar } from './use-calendar';

const calendarOptions: Option<CalendarName>[] = [
  { value: 'campus', label: 'Campus events' },
  { value: 'athletics', label: 'Athletics' },
];

const renderItem = ({ event }: AgendaItem<CalendarEvent>): ReactNode =>
  event.calendar === 'athletics' ? <GameRow game={event} /> : <EventRow event={event} />;

export function CalendarsScreen({ calendar, dates, category }: Screens['Calendars']): ReactNode {
  const name = calendar === 'athletics' ? 'athletics' : 'campus';
  const setParams = useSetParams<'Calendars'>();
  const { zone, format } = useCampus();
  const now = useNow();
  const today = dateAt(zone, now);
  const range = useMemo(() => parseDateRange(dates, today), [dates, today]);
  const { query, events, categories, pagination } = useCalendar(name, range, category);

  const visibleEvents = useForPersona(events);
  const { items, headings } = useMemo(() => {
    const matching = visibleEvents.filter((event) => !category || event.category === category);
    const agenda = buildAgenda(matching, range, zone, now);
    // `Intl` is slow on phones, so each day is formatted once, not once for each event.
    const days = [...new Set(agenda.map(({ day }) => day))];
    return { items: agenda, headings: new Map(days.map((day) => [day, format.day(day, now, 'long')])) };
  }, [visibleEvents, category, range, zone, format, now]);
  const getHeading = useCallback(({ day }: AgendaItem<CalendarEvent>) => headings.get(day), [headings]);

  const categoryOptions = [
    { value: undefined, label: name === 'athletics' ? 'All sports' : 'All categories' },
    ...[...new Set(categories.concat(category ?? []))].map((value) => ({ value, label: value })),
  ];
  const emptyState =
    (range ?? category) ? (
      <EmptyState
        icon={CalendarDays}
        message="Nothing matches these filters"
        action={{
          label: 'Clear filters',
          onPress: () => setParams({ dates: undefined, category: undefined }),
        }}
      />
    ) : (
      <EmptyState icon={CalendarDays} message="No upcoming events" detail="Check back soon." />
    );

  return (
    <ListScreen
      refreshable
      items={items}
      keyOf={({ event }) => event.id}
      headingOf={getHeading}
      renderItem={renderItem}
      onEndReached={pagination?.loadMore}
      header={
        <>
          <Segments
            label="Calendar"
            options={calendarOptions}
            value={name}
            onChange={(value) => setParams({ calendar: value, category: undefined })}
          />
          <Stack gap="none">
            <DateFilter value={dates} onChange={(value) => setParams({ dates: value })} />
            {categoryOptions.length > 1 && (
              <Chips
                label="Category"
                options={categoryOptions}
                value={category}
                onChange={(value) => setParams({ category: value })}
              />
            )}
          </Stack>
          <ZoneNote />
          <Loaded query={query}>
            {() => items.length === 0 && (query.isFetching ? <Skeleton /> : emptyState)}
          </Loaded>
        </>
      }
      after={pagination && <LoadMore pagination={pagination} label="Show later events" />}
    />
  );
}

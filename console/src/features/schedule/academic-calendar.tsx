import { WEEKDAYS } from '@campus/core/campus-time';
import { academicCalendarContent, type AcademicDateFields } from '@campus/core/features/schedule/content';
import type { CalendarKind } from '@campus/core/features/schedule/contract';
import { formatDateRange, formatWeekday } from '@campus/core/features/schedule/wording';
import CalendarIcon from '@mui/icons-material/DateRangeOutlined';
import type { ReactNode } from 'react';
import { DateInput, SelectInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { contentResource } from '../../content/content-resource';
import { choiceFilter } from '../../content/filters';
import { useCampus } from '../../data/use-campus';
import { ChoiceInput } from '../../inputs/choice-input';
import { InputRow } from '../../inputs/input-row';

const kindLabels: Record<CalendarKind, string> = {
  term: 'Term',
  'no-classes': 'Holiday or break',
  swap: 'Swapped day',
  closure: 'Closure',
};

const kindHints: Record<CalendarKind, string> = {
  term: 'Classes with no dates of their own meet from its first day to its last.',
  'no-classes': 'No class meets. Schedules give the name as the reason.',
  swap: "Classes meet on another weekday's timetable.",
  closure: 'Every class is cancelled, and students and staff get an announcement when you publish.',
};

function AcademicDateForm(): ReactNode {
  const { format } = useCampus();
  const kind = useWatch<AcademicDateFields, 'kind'>({ name: 'kind' });
  const weekdayChoices = WEEKDAYS.map((weekday) => ({ id: weekday, name: formatWeekday(weekday, format) }));
  return (
    <>
      <ChoiceInput source="kind" label="Kind" choices={kindLabels} helperText={kindHints[kind]} />
      <TextInput source="name" label="Name" />
      <InputRow>
        <DateInput source="startDate" label="First day" />
        <DateInput
          source="endDate"
          label="Last day"
          helperText={kind === 'term' ? 'The last day of classes' : 'Leave blank for a single day'}
        />
      </InputRow>
      {kind === 'term' && (
        <TextInput
          source="term"
          label="Term code"
          helperText="As in the classes and enrollments files, such as 202710"
        />
      )}
      {kind === 'swap' && (
        <SelectInput
          source="followsWeekday"
          label="Follows the timetable of"
          choices={weekdayChoices}
          translateChoice={false}
        />
      )}
    </>
  );
}

export const academicCalendarPage = contentResource({
  type: academicCalendarContent,
  title: 'Academic calendar',
  singular: 'entry',
  icon: CalendarIcon,
  description: "Terms, days without classes, and days that follow another weekday's timetable.",
  row: (entry, { format }) => ({
    title: entry.name,
    details: [
      kindLabels[entry.kind],
      formatDateRange(entry, format, 'withYear'),
      entry.kind === 'term' && `Code ${entry.term}`,
      entry.kind === 'swap' &&
        !!entry.followsWeekday &&
        `Follows ${formatWeekday(entry.followsWeekday, format)}`,
    ],
  }),
  sort: { field: 'startDate', order: 'DESC' },
  filters: [choiceFilter('Kind', 'kind', kindLabels)],
  defaults: () => ({ kind: 'no-classes' as const }),
  uploadKind: 'academic-calendar',
  Form: AcademicDateForm,
});

import type { CampusFormat } from '@campus/core/campus-format';
import {
  searchSections,
  type SectionSummary,
  type TermSummary,
} from '@campus/core/features/schedule/console-contract';
import { describeHours, formatWeekday } from '@campus/core/features/schedule/wording';
import { Box, TextField, Typography } from '@mui/material';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useDebouncedEvent } from 'react-admin';
import { useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';
import { QueryView } from '../../ui/query-view';

const SEARCH_DEBOUNCE_MS = 250;
const headings = ['Course', 'Title', 'Section', 'Meets', 'Instructor', 'Students', 'Waitlisted'];

/** Returns one entry for each distinct time and location, with the location on a second line. */
function describeMeetings({ meetings, online }: SectionSummary, format: CampusFormat): string[] {
  if (meetings.length === 0) return [online ? 'Online' : 'To be announced'];
  const weekdaysByPattern = new Map<string, Set<string>>();
  for (const meeting of meetings) {
    const pattern = [describeHours(meeting, format), meeting.location].filter(Boolean).join('\n');
    const weekdays = weekdaysByPattern.get(pattern) ?? new Set();
    weekdaysByPattern.set(pattern, weekdays.add(formatWeekday(meeting.weekday, format, 'shortWeekday')));
  }
  return [...weekdaysByPattern].map(([pattern, weekdays]) => `${[...weekdays].join(' ')} ${pattern}`);
}

function buildRow(summary: SectionSummary, format: CampusFormat): ReactNode[] {
  const { code, title, section, instructor, studentCount, waitlistCount } = summary;
  const meetingLines = describeMeetings(summary, format).map((line) => (
    <Box key={line} sx={{ whiteSpace: 'pre' }}>
      {line}
    </Box>
  ));
  const codeCell = <Box sx={{ whiteSpace: 'nowrap', fontWeight: 600 }}>{code}</Box>;
  return [codeCell, title, section, meetingLines, instructor, studentCount, waitlistCount];
}

export function SectionTable({ summary: { term, calendarEntry } }: { summary: TermSummary }): ReactNode {
  const { format } = useCampus();
  const [search, setSearch] = useState('');
  const setSearchDebounced = useDebouncedEvent(setSearch, SEARCH_DEBOUNCE_MS);
  const query = useApiQuery(searchSections, { term, search }, { placeholderData: keepPreviousData });
  const searchField = (
    <TextField
      type="search"
      label="Search sections"
      size="small"
      onChange={({ target }) => setSearchDebounced(target.value)}
      slotProps={{ htmlInput: { maxLength: 100 } }}
      sx={{ m: 0, width: '18rem' }}
    />
  );
  return (
    <Panel title={`Sections in ${calendarEntry?.name ?? term}`} actions={searchField} flush>
      <QueryView query={query}>
        {({ items, total }) => (
          <>
            {total > 0 && (
              <PlainTable
                label="Sections"
                headings={headings}
                rows={items.map((item) => buildRow(item, format))}
              />
            )}
            <Typography role="status" variant="body2" color="textSecondary" sx={{ px: 2.5, py: 1.5 }}>
              {total === 0 ? 'No sections found.' : `Showing ${items.length} of ${total}.`}
              {total > items.length && ' Search to find the others.'}
            </Typography>
          </>
        )}
      </QueryView>
    </Panel>
  );
}

import { academicCalendarContent, type AcademicDateFields } from '@campus/core/features/schedule/content';
import { formatDateRange } from '@campus/core/features/schedule/wording';
import { Button, List, ListItem, ListItemText, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { Confirm } from 'react-admin';
import { Link } from 'react-router-dom';
import { useApiMutation, useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { useToday } from '../../data/use-today';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { calendarEndpoints } from './calendar-endpoints';

function ClosureRow({ closure }: { closure: AcademicDateFields & { id: string } }): ReactNode {
  const dates = formatDateRange(closure, useCampus().format, 'long');
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteRequest = useApiMutation(calendarEndpoints.act, { done: 'Classes are back on.' });
  return (
    <ListItem disableGutters sx={{ flexWrap: 'wrap', gap: 1 }}>
      <ListItemText primary={dates} secondary={closure.name} />
      <Button component={Link} to={`/academicCalendar/${closure.id}`} aria-label={`Edit ${dates}`}>
        Edit
      </Button>
      <Button variant="outlined" aria-label={`Call off ${dates}`} onClick={() => setIsConfirming(true)}>
        Call off
      </Button>
      <Confirm
        isOpen={isConfirming}
        loading={deleteRequest.isPending}
        title="Put classes back on?"
        content={`${dates}. All students and staff get another announcement.`}
        confirm="Call off and announce"
        cancel="Go back"
        onConfirm={() => deleteRequest.mutate({ ids: [closure.id], action: 'delete' })}
        onClose={() => setIsConfirming(false)}
      />
    </ListItem>
  );
}

export function UpcomingClosures(): ReactNode {
  const today = useToday();
  const query = useApiQuery(calendarEndpoints.list, {
    where: 'kind=closure',
    status: 'published',
    sort: 'startDate',
    order: 'DESC',
    perPage: 100,
  });
  return (
    <Panel title="Current and upcoming closures">
      <QueryView query={query}>
        {({ items }) => {
          const closures = items
            .map(({ id, fields }) => ({ id, ...academicCalendarContent.fields.parse(fields) }))
            .filter(({ startDate, endDate }) => (endDate ?? startDate) >= today)
            .reverse();
          if (closures.length === 0)
            return <Typography color="textSecondary">None. Classes meet as usual.</Typography>;
          return (
            <List disablePadding>
              {closures.map((closure) => (
                <ClosureRow key={closure.id} closure={closure} />
              ))}
            </List>
          );
        }}
      </QueryView>
    </Panel>
  );
}

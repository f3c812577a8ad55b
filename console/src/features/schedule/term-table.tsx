import type { TermSummary } from '@campus/core/features/schedule/console-contract';
import { formatDateRange } from '@campus/core/features/schedule/wording';
import { Link } from '@mui/material';
import type { ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useCampus } from '../../data/use-campus';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';
import { StatusChip } from '../../ui/status-chip';

function TermStatus({
  summary: { sectionCount, enrollmentCount, unmatchedCount },
}: {
  summary: TermSummary;
}): ReactNode {
  if (sectionCount === 0) return <StatusChip tone="neutral" label="No classes yet" />;
  if (enrollmentCount === 0) return <StatusChip tone="neutral" label="No enrollments yet" />;
  if (unmatchedCount > 0)
    return <StatusChip tone="warning" label={`${unmatchedCount} in unknown sections`} />;
  return <StatusChip tone="success" label="Loaded" />;
}

export function TermTable({ terms }: { terms: TermSummary[] }): ReactNode {
  const { config, format } = useCampus();
  const rows = terms.map((summary) => {
    const { term, calendarEntry, sectionCount, enrollmentCount, waitlistCount } = summary;
    return [
      <Link
        key="name"
        component={RouterLink}
        to={`?term=${encodeURIComponent(term)}`}
        sx={{ fontWeight: 600 }}
      >
        {calendarEntry?.name ?? term}
      </Link>,
      term,
      calendarEntry ? formatDateRange(calendarEntry, format, 'withYear') : 'Not in the academic calendar',
      ...[sectionCount, enrollmentCount, waitlistCount].map((count) =>
        count.toLocaleString(config.campus.locale),
      ),
      <TermStatus key="status" summary={summary} />,
    ];
  });
  return (
    <Panel title="Terms" flush>
      <PlainTable
        label="Terms"
        headings={['Term', 'Code', 'Dates', 'Sections', 'Enrollments', 'Waitlisted', 'Status']}
        rows={rows}
        maxHeight="20rem"
      />
    </Panel>
  );
}

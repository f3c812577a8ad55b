import {
  type Attendance,
  exportAttendance,
  getAttendance,
} from '@campus/core/features/check-in/desk-contract';
import AttendanceIcon from '@mui/icons-material/BarChartOutlined';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Box, Button, Skeleton, TextField, Typography } from '@mui/material';
import { keepPreviousData } from '@tanstack/react-query';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { download } from '../../data/download';
import { useApiMutation, useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { EmptyState } from '../../ui/empty-state';
import { PageFrame } from '../../ui/page-frame';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { AttendanceTable } from './attendance-table';
import { usePastYear } from './use-past-year';

const CHART_HEIGHT = 260;
const dateFields = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
] as const;

// The chart library is large, and only this page uses it.
const AttendanceChart = lazy(async () => ({ default: (await import('./attendance-chart')).AttendanceChart }));

function AttendanceReport({ games }: { games: Attendance[] }): ReactNode {
  const { locale } = useCampus().config.campus;
  if (games.length === 0) {
    return (
      <Panel>
        <EmptyState icon={AttendanceIcon} title="No games on these dates">
          A game appears here once its check-in opens.
        </EmptyState>
      </Panel>
    );
  }
  const total = games.reduce((sum, { checkIns }) => sum + checkIns, 0);
  const average = Math.round(total / games.length);
  const summary = (
    <Typography variant="body2" sx={{ color: 'text.secondary' }}>
      {total.toLocaleString(locale)} in all · {average.toLocaleString(locale)} a game
    </Typography>
  );
  return (
    <>
      <Panel title="Check-ins" actions={summary}>
        <Suspense fallback={<Skeleton variant="rounded" height={CHART_HEIGHT} />}>
          <AttendanceChart games={games} height={CHART_HEIGHT} />
        </Suspense>
      </Panel>
      <Panel title="Games" flush>
        <AttendanceTable games={games} />
      </Panel>
    </>
  );
}

export function AttendancePage(): ReactNode {
  const [range, setRange] = useState(usePastYear());
  const isRangeValid = getAttendance.input.safeParse(range).success;
  const query = useApiQuery(getAttendance, range, {
    enabled: isRangeValid,
    placeholderData: keepPreviousData,
  });
  const csvExport = useApiMutation(exportAttendance);
  const exportButton = (
    <Button
      variant="outlined"
      startIcon={<DownloadIcon />}
      onClick={() => csvExport.mutate(range, { onSuccess: (csv) => download('attendance.csv', csv) })}
    >
      Export
    </Button>
  );
  return (
    <PageFrame
      title="Attendance"
      description="How many students checked in at each game."
      actions={exportButton}
    >
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 2 }}>
        {dateFields.map(({ name, label }) => (
          <TextField
            key={name}
            type="date"
            label={label}
            value={range[name]}
            error={!range[name]}
            onChange={({ target }) => setRange({ ...range, [name]: target.value })}
            slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '2999-12-31' } }}
            sx={{ width: '12rem', m: 0 }}
          />
        ))}
      </Box>
      <QueryView query={query}>{({ items }) => <AttendanceReport games={items} />}</QueryView>
    </PageFrame>
  );
}

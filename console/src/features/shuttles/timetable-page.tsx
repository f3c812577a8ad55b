import { getTimetableSummary, type TimetableSummary } from '@campus/core/features/shuttles/console-contract';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import BusIcon from '@mui/icons-material/DirectionsBusOutlined';
import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Box, Button, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { EmptyState } from '../../ui/empty-state';
import { PageFrame } from '../../ui/page-frame';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';
import { QueryView } from '../../ui/query-view';
import { StatusChip, type Tone } from '../../ui/status-chip';

const statusChips: Record<TimetableSummary['status'], { tone: Tone; label: string }> = {
  upcoming: { tone: 'info', label: 'Not started' },
  current: { tone: 'success', label: 'Running' },
  expiring: { tone: 'warning', label: 'Runs out soon' },
  expired: { tone: 'error', label: 'Has run out' },
};

function Overview({ timetable }: { timetable: TimetableSummary }): ReactNode {
  const { format, when } = useCampus();
  const details = {
    'First day': format.date(timetable.firstDate, 'withYear'),
    'Last day': format.date(timetable.lastDate, 'withYear'),
    'Time zone': timetable.zone,
    Source: timetable.fileName,
    Loaded: when(timetable.importedAt),
    'Loaded by': timetable.importedBy,
  };
  return (
    <Panel title="In force" actions={<StatusChip {...statusChips[timetable.status]} />}>
      <Box
        component="dl"
        sx={{
          display: 'grid',
          gap: 2,
          m: 0,
          gridTemplateColumns: 'repeat(auto-fit, minmax(min(15rem, 100%), 1fr))',
        }}
      >
        {Object.entries(details).map(([label, value]) => (
          <div key={label}>
            <Typography component="dt" variant="body2" sx={{ color: 'text.secondary' }}>
              {label}
            </Typography>
            <Typography component="dd" sx={{ overflowWrap: 'anywhere' }}>
              {value}
            </Typography>
          </div>
        ))}
      </Box>
    </Panel>
  );
}

function RouteTable({ routes }: Pick<TimetableSummary, 'routes'>): ReactNode {
  const { format } = useCampus();
  const rows = routes.map((route) => [
    <Box key={route.id} sx={{ display: 'flex', alignItems: 'center', gap: 1.5, fontWeight: 600 }}>
      <Box sx={{ flex: 'none', width: 12, height: 12, borderRadius: '50%', bgcolor: route.color }} />
      {getRouteName(route)}
    </Box>,
    route.stops,
    route.tripsToday || 'None',
    format.date(route.firstDate, 'withYear'),
    format.date(route.lastDate, 'withYear'),
  ]);
  return (
    <Panel title="Routes" flush>
      <PlainTable
        label="Route list"
        headings={['Route', 'Stops', 'Trips today', 'First day', 'Last day']}
        rows={rows}
      />
    </Panel>
  );
}

export function TimetablePage(): ReactNode {
  const query = useApiQuery(getTimetableSummary, {});
  return (
    <PageFrame
      title="Shuttle timetable"
      description="An upload replaces the whole timetable. Riders whose reminder loses its bus are told."
      actions={
        <Button variant="contained" startIcon={<UploadIcon />} component={Link} to="/uploads/shuttles">
          Upload timetable
        </Button>
      }
    >
      <QueryView query={query}>
        {({ timetable }) =>
          timetable ? (
            <>
              <Overview timetable={timetable} />
              <RouteTable routes={timetable.routes} />
            </>
          ) : (
            <Panel>
              <EmptyState icon={BusIcon} title="No timetable yet">
                Ask whoever runs the shuttles for their GTFS zip, and upload it here.
              </EmptyState>
            </Panel>
          )
        }
      </QueryView>
    </PageFrame>
  );
}

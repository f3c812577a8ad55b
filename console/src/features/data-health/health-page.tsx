import type { Finding } from '@campus/core/content/finding';
import { listFindings } from '@campus/core/features/data-health/contract';
import CheckIcon from '@mui/icons-material/Check';
import RefreshIcon from '@mui/icons-material/Refresh';
import { Alert, Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data/use-api';
import { EmptyState } from '../../ui/empty-state';
import { PageFrame } from '../../ui/page-frame';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { AreaSummary } from './area-summary';
import { FindingGroup } from './finding-group';

function HealthReport({ items, complete }: { items: Finding[]; complete: boolean }): ReactNode {
  return (
    <>
      {complete ? (
        <AreaSummary findings={items} />
      ) : (
        <Alert severity="warning">Some checks could not be run, so there may be more to fix.</Alert>
      )}
      {[...new Set(items.map(({ group }) => group))].map((title) => (
        <FindingGroup key={title} title={title} findings={items.filter(({ group }) => group === title)} />
      ))}
      {complete && items.length === 0 && (
        <Panel>
          <EmptyState icon={CheckIcon} title="Nothing needs fixing">
            A failing feed, a timetable about to run out or a place that matches no building would show here.
          </EmptyState>
        </Panel>
      )}
    </>
  );
}

export function HealthPage(): ReactNode {
  const query = useApiQuery(listFindings, {});
  return (
    <PageFrame
      title="Data health"
      description="What could leave the app wrong or out of date, in the areas that you edit."
      actions={
        <Button
          variant="outlined"
          startIcon={<RefreshIcon />}
          loading={query.isRefetching}
          onClick={() => void query.refetch()}
        >
          Check again
        </Button>
      }
    >
      <QueryView query={query}>{(health) => <HealthReport {...health} />}</QueryView>
    </PageFrame>
  );
}

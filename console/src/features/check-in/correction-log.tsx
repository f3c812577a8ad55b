import { CORRECTIONS_PER_PAGE, listCorrections } from '@campus/core/features/check-in/desk-contract';
import HistoryIcon from '@mui/icons-material/HistoryOutlined';
import { TablePagination } from '@mui/material';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { EmptyState } from '../../ui/empty-state';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';
import { QueryView } from '../../ui/query-view';
import { StatusChip } from '../../ui/status-chip';

function CorrectionChip({ kind, points }: { kind: 'credit' | 'reversal'; points: number }): ReactNode {
  return kind === 'credit' ? (
    <StatusChip tone="success" label={`Credit +${points}`} />
  ) : (
    <StatusChip tone="error" label={`Reversal −${points}`} />
  );
}

export function CorrectionLog(): ReactNode {
  const { when } = useCampus();
  const [page, setPage] = useState(0);
  const query = useApiQuery(listCorrections, { page }, { placeholderData: keepPreviousData });
  return (
    <Panel title="All credits and reversals" flush>
      <QueryView query={query}>
        {({ items, total }) =>
          total === 0 ? (
            <EmptyState icon={HistoryIcon} title="None yet">
              Each one is recorded here, with who made it and why.
            </EmptyState>
          ) : (
            <>
              <PlainTable
                label="Credits and reversals"
                headings={['When', 'Change', 'Student', 'Game', 'Reason', 'By']}
                rows={items.map((item) => [
                  when(item.madeAt),
                  <CorrectionChip key={item.id} kind={item.kind} points={item.points} />,
                  item.student,
                  item.game,
                  item.reason,
                  item.madeBy,
                ])}
              />
              <TablePagination
                component="div"
                count={total}
                page={page}
                rowsPerPage={CORRECTIONS_PER_PAGE}
                rowsPerPageOptions={[]}
                onPageChange={(_event, nextPage) => setPage(nextPage)}
              />
            </>
          )
        }
      </QueryView>
    </Panel>
  );
}

import type { Entry } from '@campus/core/content/entry';
import { Button, List, TablePagination } from '@mui/material';
import type { ReactNode } from 'react';
import { useListContext } from 'react-admin';
import { EmptyState } from '../../ui/empty-state';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import type { Resource } from '../definition';
import { EntryRow } from './entry-row';
import { SelectionBar } from './selection-bar';

function NothingListed({ resource: { icon, singular, uploadKind } }: { resource: Resource }): ReactNode {
  const list = useListContext();
  return Object.keys(list.filterValues as object).length > 0 ? (
    <EmptyState
      icon={icon}
      title="Nothing matches"
      action={
        <Button variant="outlined" onClick={() => list.setFilters({})}>
          Show everything
        </Button>
      }
    >
      Try other words, or fewer filters.
    </EmptyState>
  ) : (
    <EmptyState icon={icon} title="Nothing here yet">
      Add the first {singular} with the button above{uploadKind && ', or upload a file'}.
    </EmptyState>
  );
}

export function EntryList({ resource }: { resource: Resource }): ReactNode {
  const list = useListContext<Entry>();
  const { total = 0, page, perPage } = list;
  return (
    <Panel flush>
      <QueryView query={list}>
        {(entries) =>
          entries.length === 0 ? (
            <NothingListed resource={resource} />
          ) : (
            <>
              <SelectionBar resource={resource} entries={entries} />
              <List disablePadding aria-label={resource.title} aria-busy={list.isFetching}>
                {entries.map((entry) => (
                  <EntryRow key={entry.id} resource={resource} entry={entry} />
                ))}
              </List>
              {total > 25 && (
                <TablePagination
                  component="div"
                  count={total}
                  page={page - 1}
                  rowsPerPage={perPage}
                  rowsPerPageOptions={[25, 100, 200]}
                  labelDisplayedRows={({ from, to }) =>
                    `${from.toLocaleString()}–${to.toLocaleString()} of ${total.toLocaleString()}`
                  }
                  onPageChange={(_event, index) => list.setPage(index + 1)}
                  onRowsPerPageChange={({ target }) => list.setPerPage(Number(target.value))}
                  sx={{
                    borderTop: 1,
                    borderColor: 'divider',
                    '& .MuiToolbar-root': { flexWrap: 'wrap', justifyContent: 'flex-end' },
                    '& .MuiTablePagination-spacer': { display: 'none' },
                  }}
                />
              )}
            </>
          )
        }
      </QueryView>
    </Panel>
  );
}

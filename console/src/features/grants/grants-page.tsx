import { type Grant, listGrants } from '@campus/core/features/grants/contract';
import AddIcon from '@mui/icons-material/Add';
import { Button, List, ListItem, ListItemText } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { PageFrame } from '../../ui/page-frame';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { describeAccess } from './describe-access';
import { GrantDialog } from './grant-dialog';
import { GrantRow } from './grant-row';
import { RemoveGrantDialog } from './remove-grant-dialog';

type OpenDialog = { action: 'edit'; grant?: Grant } | { action: 'remove'; grant: Grant };

export function GrantsPage(): ReactNode {
  const { when } = useCampus();
  const query = useApiQuery(listGrants, {});
  const [dialog, setDialog] = useState<OpenDialog>();
  const closeDialog = (): void => setDialog(undefined);

  return (
    <PageFrame
      title="Editors"
      description="Who may change what. A change holds at once, even for someone who is signed in. No editor or admin can see grades or balances."
      actions={
        <Button variant="contained" startIcon={<AddIcon />} onClick={() => setDialog({ action: 'edit' })}>
          Add editor
        </Button>
      }
    >
      <QueryView query={query}>
        {({ items, changes }) => (
          <>
            <Panel title="People with access" flush>
              <List disablePadding>
                {items.map((grant) => (
                  <GrantRow
                    key={`${grant.kind} ${grant.login}`}
                    grant={grant}
                    onEdit={() => setDialog({ action: 'edit', grant })}
                    onRemove={() => setDialog({ action: 'remove', grant })}
                  />
                ))}
              </List>
            </Panel>
            <Panel title="Recent changes" flush>
              <List dense disablePadding>
                {changes.map((change) => (
                  <ListItem key={change.id} sx={{ px: 2.5, borderTop: 1, borderColor: 'divider' }}>
                    <ListItemText
                      primary={`${change.name}: ${describeAccess(change)}`}
                      secondary={`${change.updatedBy} · ${when(change.updatedAt)}`}
                      sx={{ overflowWrap: 'anywhere' }}
                    />
                  </ListItem>
                ))}
              </List>
            </Panel>
          </>
        )}
      </QueryView>
      {dialog?.action === 'edit' && <GrantDialog grant={dialog.grant} onClose={closeDialog} />}
      {dialog?.action === 'remove' && <RemoveGrantDialog grant={dialog.grant} onClose={closeDialog} />}
    </PageFrame>
  );
}

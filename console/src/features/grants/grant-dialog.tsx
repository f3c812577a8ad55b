import type { Input, Output } from '@campus/core/api/endpoint';
import { type Grant, type GrantFields, grantFields, saveGrant } from '@campus/core/features/grants/contract';
import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import type { ReactNode } from 'react';
import { Form } from 'react-admin';
import { schemaResolver } from '../../content/editor/schema-resolver';
import { useApiMutation } from '../../data/use-api';
import { GrantInputs } from './grant-inputs';

const emptyGrant: GrantFields = { kind: 'university', login: '', name: '', admin: false, areas: [] };
const resolver = schemaResolver(grantFields);

function describeResult(
  { invitation }: Output<typeof saveGrant>,
  { grant }: Input<typeof saveGrant>,
): string {
  if (invitation === 'sent') return `An invitation is on its way to ${grant.login}.`;
  if (invitation === 'failed')
    return `${grant.name} has access, but the invitation could not be sent. Ask IT to check the mail settings.`;
  return `Saved ${grant.name}'s access.`;
}

/** Adds an editor when `grant` is undefined. */
export function GrantDialog({ grant, onClose }: { grant?: Grant; onClose: () => void }): ReactNode {
  const saving = useApiMutation(saveGrant, { done: describeResult });

  function submitGrant(values: object): void {
    saving.mutate({ grant: grantFields.parse(values), replaces: grant?.id }, { onSuccess: onClose });
  }

  function closeUnlessBackdropClick(_event: object, reason: string): void {
    if (reason !== 'backdropClick') onClose();
  }

  return (
    <Dialog open onClose={closeUnlessBackdropClick} fullWidth scroll="body">
      <DialogTitle>{grant ? `Change ${grant.name}'s access` : 'Add an editor'}</DialogTitle>
      <Form
        defaultValues={grant ?? emptyGrant}
        resolver={resolver}
        onSubmit={submitGrant}
        noValidate
        disableInvalidFormNotification
      >
        <DialogContent dividers>
          <GrantInputs isNew={!grant} />
          {/* The open dialog hides the error toast from screen readers. */}
          {saving.error && <Alert severity="error">{saving.error.message}</Alert>}
        </DialogContent>
        <DialogActions sx={{ flexWrap: 'wrap', px: 3, py: 2 }}>
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant="contained" disabled={saving.isPending}>
            {grant ? 'Save' : 'Give access'}
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}

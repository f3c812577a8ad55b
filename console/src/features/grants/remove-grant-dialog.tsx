import { type Grant, removeGrant } from '@campus/core/features/grants/contract';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../data/use-api';
import { FormDialog } from '../../ui/form-dialog';

export function RemoveGrantDialog({ grant, onClose }: { grant: Grant; onClose: () => void }): ReactNode {
  const removal = useApiMutation(removeGrant, { done: `${grant.name} no longer has access.` });
  return (
    <FormDialog
      title={`Remove ${grant.name}?`}
      submitLabel="Remove access"
      destructive
      isPending={removal.isPending}
      onSubmit={() => removal.mutate({ id: grant.id }, { onSettled: onClose })}
      onClose={onClose}
    >
      They lose access to the console at once. What they published stays.
    </FormDialog>
  );
}

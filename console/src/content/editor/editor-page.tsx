import type { Entry } from '@campus/core/content/entry';
import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router-dom';
import { useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { PageFrame } from '../../ui/page-frame';
import { QueryView } from '../../ui/query-view';
import type { Resource } from '../definition';
import { HistoryButton } from '../history/history-button';
import { useAction } from '../use-action';
import { EntryForm } from './entry-form';

const backTo = ({ type, title }: Resource): { to: string; label: string } => ({
  to: `/${type.name}`,
  label: title,
});

function Actions({ resource, entry: { id, status } }: { resource: Resource; entry: Entry }): ReactNode {
  const acting = useAction(resource);
  const navigate = useNavigate();
  const returnToList = (): void => void navigate(backTo(resource).to);
  return (
    <>
      <HistoryButton endpoints={resource.endpoints} id={id} />
      {status === 'deleted' ? (
        <Button variant="contained" onClick={() => acting.mutate({ ids: [id], action: 'undelete' })}>
          Bring back
        </Button>
      ) : (
        <Button
          variant="outlined"
          color="error"
          startIcon={<DeleteIcon />}
          onClick={() => acting.mutate({ ids: [id], action: 'delete' }, { onSuccess: returnToList })}
        >
          Delete
        </Button>
      )}
    </>
  );
}

function SavedEntry({ resource, id }: { resource: Resource; id: string }): ReactNode {
  const campus = useCampus();
  const query = useApiQuery(resource.endpoints.get, { id }, { gcTime: 0, refetchOnWindowFocus: false });
  return (
    <QueryView query={query}>
      {(entry) => (
        <PageFrame
          title={resource.row({ ...entry.fields, id }, campus).title}
          description={`Last changed by ${entry.updatedBy} · ${campus.when(entry.updatedAt)}`}
          back={backTo(resource)}
          actions={<Actions resource={resource} entry={entry} />}
        >
          <EntryForm key={entry.version} resource={resource} entry={entry} />
        </PageFrame>
      )}
    </QueryView>
  );
}

export function EditorPage({ resource }: { resource: Resource }): ReactNode {
  const { id } = useParams();
  if (id) return <SavedEntry key={id} resource={resource} id={id} />;
  return (
    <PageFrame title={`New ${resource.singular}`} back={backTo(resource)}>
      <EntryForm resource={resource} />
    </PageFrame>
  );
}

import { createUploadEndpoints, type UploadKind } from '@campus/core/features/uploads/contract';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { download } from '../../data/download';
import { useApiMutation } from '../../data/use-api';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';

export function ColumnGuide({ kind }: { kind: UploadKind }): ReactNode {
  const templateMutation = useApiMutation(createUploadEndpoints(kind).template);
  const downloadTemplate = (): void =>
    templateMutation.mutate({}, { onSuccess: (csv) => download(`${kind.name}-template`, csv) });
  return (
    <Panel
      flush
      title="Columns (yours can have other names)"
      actions={
        <Button variant="outlined" size="small" startIcon={<DownloadIcon />} onClick={downloadTemplate}>
          Download a template
        </Button>
      }
    >
      <PlainTable
        label="Columns"
        headings={['Column', 'Needed', 'Example']}
        rows={kind.columns.map(({ header, needed, example }) => [
          header,
          needed ? 'Required' : 'Optional',
          example,
        ])}
      />
    </Panel>
  );
}

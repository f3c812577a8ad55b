import { refuseLargeFile } from '@campus/core/content/file-limit';
import {
  UPLOAD_LIMIT_MB,
  createUploadEndpoints,
  type Upload,
  type UploadKind,
} from '@campus/core/features/uploads/contract';
import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Alert, Paper } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { DragEvent, ReactNode } from 'react';
import { useNavigate } from 'react-router-dom';
import { api } from '../../data/api';
import { EmptyState } from '../../ui/empty-state';
import { FileButton } from '../../ui/file-button';
import { ColumnGuide } from './column-guide';
import { hasOptions } from './options-step';
import { UploadFrame } from './upload-frame';
import { UploadProgress } from './upload-progress';

/** Stores `file`, and checks it at once if there are no options to choose. */
async function sendFile(kind: UploadKind, file: File): Promise<Upload> {
  refuseLargeFile(file.size, UPLOAD_LIMIT_MB);
  const endpoints = createUploadEndpoints(kind);
  const upload = await api(endpoints.send, { fileName: file.name }, { file });
  return hasOptions(kind, upload) ? upload : api(endpoints.check, { id: upload.id, options: {} });
}

export function ChooseFilePage({ kind }: { kind: UploadKind }): ReactNode {
  const navigate = useNavigate();
  const sendMutation = useMutation({ mutationFn: (file: File) => sendFile(kind, file) });
  const handleFile = (file: File): void =>
    sendMutation.mutate(file, { onSuccess: ({ id }) => void navigate(`/uploads/${kind.name}/${id}`) });
  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    const [file] = event.dataTransfer.files;
    if (file) handleFile(file);
  }
  const replacementNote = kind.sourcePerFile
    ? 'A file replaces the last one of the same name.'
    : 'A file replaces the last one, so send the whole list.';

  return (
    <UploadFrame
      kind={kind}
      step="file"
      description={`${replacementNote} What editors have changed here stays.`}
    >
      {sendMutation.error && <Alert severity="error">{sendMutation.error.message}</Alert>}
      <Paper
        variant="outlined"
        onDragOver={(event) => event.preventDefault()}
        onDrop={handleDrop}
        sx={{ borderRadius: 1.5, borderStyle: 'dashed', borderColor: 'grey.500' }}
      >
        <EmptyState
          icon={UploadIcon}
          title="Drop the file here"
          action={
            <FileButton variant="contained" loading={sendMutation.isPending} onFile={handleFile}>
              Choose a file
            </FileButton>
          }
        >
          {kind.formats}. Nothing changes until you apply it.
        </EmptyState>
      </Paper>
      {sendMutation.isPending && <UploadProgress rowCount={null} />}
      {kind.columns.length > 0 && <ColumnGuide kind={kind} />}
    </UploadFrame>
  );
}

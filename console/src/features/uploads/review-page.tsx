import { createUploadEndpoints, type Upload, type UploadKind } from '@campus/core/features/uploads/contract';
import { Alert, Button } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { Link, useParams } from 'react-router-dom';
import { useApiMutation, useApiQuery } from '../../data/use-api';
import { ImportPreview } from '../../imports/import-preview';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { hasOptions, OptionsStep } from './options-step';
import { ReviewStep } from './review-step';
import { UploadFrame, type UploadStep } from './upload-frame';
import { UploadProgress } from './upload-progress';

const POLL_INTERVAL_MS = 700;

function getStep({ applied, report }: Upload, isEditingOptions: boolean): UploadStep {
  if (applied) return 'done';
  return report && !isEditingOptions ? 'review' : 'options';
}

export function ReviewPage({ kind }: { kind: UploadKind }): ReactNode {
  const { id = '' } = useParams();
  const endpoints = createUploadEndpoints(kind);
  const [isEditingOptions, setIsEditingOptions] = useState(false);
  const checkMutation = useApiMutation(endpoints.check);
  const applyMutation = useApiMutation(endpoints.apply);
  const isMutating = checkMutation.isPending || applyMutation.isPending;
  // The server stores the progress and the report, so both survive a reload or a dropped connection.
  const query = useApiQuery(
    endpoints.get,
    { id },
    { refetchInterval: ({ state }) => (isMutating || state.data?.rowsRead != null) && POLL_INTERVAL_MS },
  );
  const upload = query.data;
  if (!upload) return <QueryView query={query}>{() => null}</QueryView>;

  const { fileName, report, rowsRead } = upload;
  const isRunning = isMutating || rowsRead !== null;
  const step = getStep(upload, isEditingOptions);
  return (
    <UploadFrame kind={kind} step={step} description={fileName}>
      {step === 'options' && (
        <OptionsStep
          kind={kind}
          upload={upload}
          disabled={isRunning}
          onCheck={(options) =>
            checkMutation.mutate({ id, options }, { onSuccess: () => setIsEditingOptions(false) })
          }
        />
      )}
      {step === 'review' && report && (
        <ReviewStep
          report={report}
          disabled={isRunning}
          onApply={(confirmRemoval) => applyMutation.mutate({ id, confirmRemoval })}
        >
          {hasOptions(kind, upload) && (
            <Button variant="outlined" disabled={isRunning} onClick={() => setIsEditingOptions(true)}>
              Go back
            </Button>
          )}
          <Button variant="outlined" component={Link} to={`/uploads/${kind.name}`}>
            Choose another file
          </Button>
        </ReviewStep>
      )}
      {step === 'done' && <Alert severity="success">Applied. The app shows it at its next refresh.</Alert>}
      {step === 'done' && report && (
        <Panel title="What changed">
          <ImportPreview report={report} />
        </Panel>
      )}
      {isRunning && <UploadProgress rowCount={rowsRead} />}
    </UploadFrame>
  );
}

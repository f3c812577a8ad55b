import type { ImportReport } from '@campus/core/content/import-report';
import { Alert, AlertTitle, Box, Button, Checkbox, FormControlLabel } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { ImportPreview } from '../../imports/import-preview';
import { Panel } from '../../ui/panel';

interface Props {
  report: ImportReport;
  disabled: boolean;
  onApply: (confirmRemoval: boolean) => void;
  /** Secondary buttons, shown after Apply. */
  children: ReactNode;
}

export function ReviewStep({ report, disabled, onApply, children }: Props): ReactNode {
  const [confirmed, setConfirmed] = useState(false);
  const { changes, largeRemoval } = report;
  return (
    <>
      <Panel title="What this file would change">
        <ImportPreview report={report} />
      </Panel>
      {largeRemoval && (
        <Alert severity="warning">
          <AlertTitle>This removes a large part of what is there</AlertTitle>
          <div>An export that was cut short looks just like this.</div>
          <FormControlLabel
            label="The file is complete. Remove them."
            control={<Checkbox checked={confirmed} onChange={(_event, checked) => setConfirmed(checked)} />}
          />
        </Alert>
      )}
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>
        {(changes ?? largeRemoval) && (
          <Button
            variant="contained"
            disabled={disabled || (largeRemoval && !confirmed)}
            onClick={() => onApply(confirmed)}
          >
            Apply these changes
          </Button>
        )}
        {children}
      </Box>
    </>
  );
}

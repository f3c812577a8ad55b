import type { ImportReport } from '@campus/core/content/import-report';
import { Box, Button } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { ImportPreview } from '../../imports/import-preview';
import { RemovalConfirmation } from '../../imports/removal-confirmation';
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
      {largeRemoval && <RemovalConfirmation source="file" confirmed={confirmed} onChange={setConfirmed} />}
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

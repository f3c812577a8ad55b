import type { UploadKind } from '@campus/core/features/uploads/contract';
import { Step, StepLabel, Stepper } from '@mui/material';
import type { ReactNode } from 'react';
import { PageFrame } from '../../ui/page-frame';
import { getKindLabels } from './kind-labels';

export type UploadStep = 'file' | 'options' | 'review' | 'done';

interface Props {
  kind: UploadKind;
  step: UploadStep;
  description: string;
  children: ReactNode;
}

export function UploadFrame({ kind, step, description, children }: Props): ReactNode {
  const labels: Record<UploadStep, string> = {
    file: 'Choose a file',
    options: kind.columns.length > 0 ? 'Match columns' : 'Check it',
    review: 'Review changes',
    done: 'Done',
  };
  return (
    // The key remounts the frame at each step, which moves focus to the heading.
    <PageFrame
      key={step}
      title={`Upload ${getKindLabels(kind.name).title.toLowerCase()}`}
      description={description}
      back={{ to: '/uploads', label: 'Uploads' }}
    >
      <Stepper
        activeStep={Object.keys(labels).indexOf(step)}
        connector={null}
        sx={{
          flexWrap: 'wrap',
          justifyContent: 'flex-start',
          gap: 1.5,
          mx: -1,
          '& .MuiStep-root': { flex: 'none' },
        }}
      >
        {Object.values(labels).map((label) => (
          <Step key={label} completed={step === 'done' || undefined}>
            <StepLabel>{label}</StepLabel>
          </Step>
        ))}
      </Stepper>
      {children}
    </PageFrame>
  );
}

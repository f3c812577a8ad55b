import { addDays, clockTimeOf, minutesOf } from '@campus/core/campus-time';
import { LOCATION_LENGTH, type Move } from '@campus/core/features/class-changes/contract';
import type { MoveError } from '@campus/core/features/class-changes/rules';
import type { ReactNode } from 'react';
import { useCampus } from '../../data';
import { TextField } from '../../ui';
import { Stepper } from './stepper';

interface MoveFieldsProps {
  move: Move;
  moveError: MoveError | null;
  onChange: (move: Move) => void;
}

export function MoveFields({ move, moveError, onChange }: MoveFieldsProps): ReactNode {
  const { format } = useCampus();
  const getFieldError = (field: keyof Move): string | undefined =>
    moveError?.field === field ? moveError.message : undefined;
  return (
    <>
      <TextField
        label="Building and room"
        value={move.location}
        maxLength={LOCATION_LENGTH}
        autoCorrect={false}
        onChange={(location) => onChange({ ...move, location })}
      />
      <Stepper
        label="Day"
        value={format.date(move.date)}
        smallStep={{ name: 'A day', size: 1 }}
        largeStep={{ name: 'A week', size: 7 }}
        error={getFieldError('date')}
        onStep={(days) => onChange({ ...move, date: addDays(move.date, days) })}
      />
      <Stepper
        label="Start"
        value={format.clockTime(move.startTime)}
        smallStep={{ name: 'Five minutes', size: 5 }}
        largeStep={{ name: 'An hour', size: 60 }}
        error={getFieldError('startTime')}
        onStep={(minutes) =>
          onChange({ ...move, startTime: clockTimeOf(minutesOf(move.startTime) + minutes) })
        }
      />
    </>
  );
}

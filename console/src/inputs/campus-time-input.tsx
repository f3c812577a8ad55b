import { dateAt, instantOf, isoInstant, periodAt, timeAt } from '@campus/core/campus-time';
import type { ReactNode } from 'react';
import { TextInput, useWrappedSource } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { useCampus } from '../data/use-campus';
import type { InputProps } from './input-props';

/** An instant, typed and shown on the campus's clocks wherever the editor is. */
export function CampusTimeInput({ source, label, helperText }: InputProps): ReactNode {
  const { zone } = useCampus();
  const instant = Date.parse(useWatch({ name: useWrappedSource(source) }) as string);
  const zoneNote = Number.isNaN(instant)
    ? (helperText ?? 'Campus time')
    : `Campus time (${periodAt(zone, instant).label})`;
  return (
    <TextInput
      source={source}
      label={label}
      type="datetime-local"
      helperText={zoneNote}
      format={(value?: string | null) =>
        value ? `${dateAt(zone, Date.parse(value))}T${timeAt(zone, Date.parse(value))}` : ''
      }
      parse={(typed: string) =>
        typed ? isoInstant(instantOf(zone, typed.slice(0, 10), typed.slice(11, 16))) : null
      }
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '2999-12-31T23:59' } }}
    />
  );
}

import type { ReactNode } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { InputRow } from '../../inputs/input-row';
import { TextListInput } from '../../inputs/text-list-input';
import { PositionInput } from '../map/position-input';

const radiusInput = {
  source: 'radiusM',
  label: 'Radius (m)',
  helperText: 'Include the stands and the entrance.',
};

export function VenueForm(): ReactNode {
  return (
    <>
      <InputRow>
        <TextInput source="name" label="Name" />
        <NumberInput
          source="points"
          label="Points"
          min={0}
          helperText="For a check-in, unless the game sets its own."
        />
      </InputRow>
      <TextListInput source="aliases" label="Other names" helperText="What your feed calls this venue." />
      <PositionInput radius={radiusInput} />
    </>
  );
}

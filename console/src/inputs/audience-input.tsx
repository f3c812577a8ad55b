import type { Persona } from '@campus/core/access';
import type { ReactNode } from 'react';
import { CheckboxGroupInput } from 'react-admin';

const choices: { id: Persona; name: string }[] = [
  { id: 'student', name: 'Students' },
  { id: 'staff', name: 'Faculty and staff' },
  { id: 'guest', name: 'Guests' },
  { id: 'alumni', name: 'Alumni' },
];

export function AudienceInput(): ReactNode {
  return (
    <CheckboxGroupInput
      source="audiences"
      label="Audience"
      choices={choices}
      translateChoice={false}
      helperText="With none ticked, it is for everyone. An audience is not privacy: anyone can choose to see the app as any of these."
      sx={{ mb: 2 }}
    />
  );
}

import { audienceNames } from '@campus/core/audience';
import type { ReactNode } from 'react';
import { CheckboxGroupInput } from 'react-admin';
import { toChoices } from './to-choices';

const choices = toChoices(audienceNames);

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

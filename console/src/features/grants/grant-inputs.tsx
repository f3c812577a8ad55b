import type { GrantFields } from '@campus/core/features/grants/contract';
import type { ReactNode } from 'react';
import { BooleanInput, CheckboxGroupInput, RadioButtonGroupInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { useCampus } from '../../data/use-campus';
import { toChoices } from '../../inputs/to-choices';
import { areaNames } from '../../shell/area-names';

const areaChoices = toChoices(areaNames);
const areaGrid = { display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(min(9rem, 100%), 1fr))' };

const loginInputProps = {
  university: { label: 'University ID', helperText: 'Exactly as on their Account screen in the app.' },
  outside: {
    label: 'E-mail address',
    type: 'email',
    helperText: 'Their invitation and sign-in codes go to this address.',
  },
};

export function GrantInputs({ isNew }: { isNew: boolean }): ReactNode {
  const { kind = 'university', admin } = useWatch<GrantFields>();
  const hasMail = useCampus().config.offers.mail;
  return (
    <>
      {isNew && (
        <RadioButtonGroupInput
          source="kind"
          label="Who are they?"
          choices={[
            { id: 'university', name: 'At the university' },
            { id: 'outside', name: 'Outside, such as a contractor', disabled: !hasMail },
          ]}
          helperText={!hasMail && 'Outside editors sign in by e-mail, and mail is not set up yet.'}
        />
      )}
      <TextInput source="name" label="Name" autoComplete="off" />
      {isNew && <TextInput source="login" autoComplete="off" {...loginInputProps[kind]} />}
      {/* Stays visible while checked, so that its validation error can be seen and corrected. */}
      {(kind === 'university' || admin) && (
        <BooleanInput
          source="admin"
          label="Admin"
          helperText="Edits every area, turns features on and manages editors."
          sx={{ my: 1 }}
        />
      )}
      {!admin && (
        <CheckboxGroupInput
          source="areas"
          label="Areas they may edit"
          choices={areaChoices}
          sx={{ '& .MuiFormGroup-root': areaGrid }}
        />
      )}
    </>
  );
}

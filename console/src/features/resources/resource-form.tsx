import type { ReactNode } from 'react';
import { TextInput } from 'react-admin';
import { AudienceInput } from '../../inputs/audience-input';
import { InputRow } from '../../inputs/input-row';

export function ResourceForm(): ReactNode {
  return (
    <>
      <InputRow>
        <TextInput source="title" label="Title" />
        <TextInput source="group" label="Group" helperText="Its heading, such as Library" />
      </InputRow>
      <TextInput source="url" label="Web address" type="url" />
      <TextInput source="description" label="Description" helperText="One short line under the title" />
      <AudienceInput />
    </>
  );
}

import type { ReactNode } from 'react';
import { TextInput } from 'react-admin';
import { ChoiceInput } from '../../inputs/choice-input';
import { InputRow } from '../../inputs/input-row';

export function DirectoryForm(): ReactNode {
  return (
    <>
      <InputRow>
        <TextInput source="name" label="Name" />
        <ChoiceInput source="kind" label="Kind" choices={{ person: 'Person', department: 'Department' }} />
      </InputRow>
      <InputRow>
        <TextInput source="title" label="Job title" />
        <TextInput source="department" label="Department" />
      </InputRow>
      <InputRow>
        <TextInput source="phone" label="Phone" type="tel" helperText="Such as 607 555 0100 ext. 214" />
        <TextInput source="email" label="E-mail" type="email" />
      </InputRow>
      <InputRow>
        <TextInput
          source="building"
          label="Building"
          helperText="A building's code, name or nickname links to that building"
        />
        <TextInput source="room" label="Room" />
      </InputRow>
    </>
  );
}

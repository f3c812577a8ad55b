import type { ReactNode } from 'react';
import { BooleanInput, TextInput } from 'react-admin';
import { AudienceInput } from '../../inputs/audience-input';
import { InputRow } from '../../inputs/input-row';
import { BuildingInput } from '../buildings/building-input';
import { EventTimeInputs } from './event-time-inputs';

export function EventForm(): ReactNode {
  return (
    <>
      <TextInput source="title" label="Title" />
      <EventTimeInputs />
      <InputRow>
        <TextInput source="locationName" label="Place" helperText="As people will read it, with the room." />
        <BuildingInput
          source="buildingId"
          label="Building on the map"
          helperText="Left empty, it follows from the place."
        />
        <TextInput source="category" label="Category" helperText="People can filter the calendar by it." />
        <TextInput source="url" label="Event website" type="url" />
      </InputRow>
      <TextInput source="description" label="Description" multiline minRows={4} />
      <AudienceInput />
      <BooleanInput
        source="cancelled"
        label="Cancelled"
        helperText="It stays in the calendar, marked, so that nobody turns up."
      />
    </>
  );
}

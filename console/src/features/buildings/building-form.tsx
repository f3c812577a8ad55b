import { kindNames } from '@campus/core/features/buildings/kind-names';
import type { ReactNode } from 'react';
import { CheckboxGroupInput, TextInput } from 'react-admin';
import { InputRow } from '../../inputs/input-row';
import { PictureInput } from '../../inputs/picture-input';
import { TextListInput } from '../../inputs/text-list-input';
import { toChoices } from '../../inputs/to-choices';
import { PositionInput } from '../map/position-input';
import { ClosuresInput } from './closures-input';
import { WeeklyHoursInput } from './weekly-hours-input';

const kindChoices = toChoices(kindNames);

export function BuildingForm(): ReactNode {
  return (
    <>
      <InputRow>
        <TextInput source="name" label="Name" />
        <TextInput source="code" label="Code" helperText="As on class schedules, such as LIB." />
      </InputRow>
      <CheckboxGroupInput
        source="kinds"
        label="Kinds"
        choices={kindChoices}
        translateChoice={false}
        helperText="Students filter the map by these."
      />
      <InputRow>
        <TextListInput
          source="aliases"
          label="Nicknames"
          helperText="What students and other systems call it."
        />
        <TextListInput source="departments" label="Departments" />
      </InputRow>
      <PositionInput />
      <TextInput source="address" label="Street address" />
      <WeeklyHoursInput source="weeklyHours" label="Weekly hours" />
      <ClosuresInput source="closures" label="Closures" />
      <TextInput
        source="hours"
        label="Note about hours"
        multiline
        helperText="Such as: Card access after 10 PM."
      />
      <TextInput
        source="accessibility"
        label="Accessibility notes"
        multiline
        minRows={2}
        helperText="Step-free entrances, elevators and restrooms."
      />
      <PictureInput source="photoUrl" altSource="photoAlt" label="Picture" />
    </>
  );
}

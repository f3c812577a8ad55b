import { seasonContent } from '@campus/core/features/rewards/content';
import type { ReactNode } from 'react';
import { DateInput, NumberInput, TextInput } from 'react-admin';
import { InputRow } from '../../inputs/input-row';
import { RecordInput } from '../athletics/record-input';

export function SeasonForm(): ReactNode {
  return (
    <>
      <TextInput source="name" label="Name" />
      <InputRow>
        <DateInput source="firstDay" label="First day" />
        <DateInput source="lastDay" label="Last day" />
      </InputRow>
      <TextInput
        source="howToCollect"
        label="How to collect"
        multiline
        minRows={2}
        helperText="Where and when students pick up their prizes."
      />
    </>
  );
}

export function PrizeForm(): ReactNode {
  return (
    <>
      <TextInput source="name" label="Name" />
      <InputRow>
        <RecordInput
          type={seasonContent}
          source="seasonId"
          label="Season"
          helperText="Add one under Reward seasons first."
        />
        <NumberInput
          source="points"
          label="Points"
          min={1}
          helperText="The level that earns it. Collecting spends none."
        />
      </InputRow>
    </>
  );
}

import { type GameFields, venueContent } from '@campus/core/features/athletics/content';
import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { BooleanInput, NumberInput, TextInput } from 'react-admin';
import { AudienceInput } from '../../inputs/audience-input';
import { CampusTimeInput } from '../../inputs/campus-time-input';
import { ChoiceInput } from '../../inputs/choice-input';
import { InputRow } from '../../inputs/input-row';
import { RecordInput } from './record-input';

export const siteLabels: Record<GameFields['site'], string> = {
  home: 'Home',
  away: 'Away',
  neutral: 'Neutral site',
  meet: 'Meet or tournament',
};

function GroupHeading({ children }: { children: string }): ReactNode {
  return (
    <Typography variant="h2" sx={{ mt: 2, mb: 1 }}>
      {children}
    </Typography>
  );
}

export function GameForm(): ReactNode {
  return (
    <>
      <InputRow>
        <TextInput source="sport" label="Sport" />
        <TextInput source="opponent" label="Opponent" helperText="For a meet, its name." />
      </InputRow>
      <InputRow>
        <ChoiceInput source="site" label="Site" choices={siteLabels} />
        <TextInput source="locationName" label="Location" />
      </InputRow>
      <InputRow>
        <CampusTimeInput source="startsAt" label="Starts" />
        <CampusTimeInput source="endsAt" label="Ends" />
      </InputRow>
      <InputRow>
        <BooleanInput source="allDay" label="Time to be announced" />
        <BooleanInput source="cancelled" label="Cancelled" />
      </InputRow>
      <InputRow>
        <TextInput source="promotion" label="Promotion" helperText="Such as Senior Day." />
        <TextInput source="result" label="Result" helperText="Such as W 67-54, or 3rd of 14." />
      </InputRow>

      <GroupHeading>Check-in</GroupHeading>
      <InputRow>
        <RecordInput
          type={venueContent}
          source="venueId"
          label="Venue"
          emptyText="Match the location"
          helperText="If empty, the location decides."
        />
        <NumberInput source="pointsAwarded" label="Points" min={0} helperText="If empty, the venue's." />
      </InputRow>
      <InputRow>
        <CampusTimeInput
          source="checkInOpensAt"
          label="Check-in opens"
          helperText="If empty, an hour before the start."
        />
        <CampusTimeInput
          source="checkInClosesAt"
          label="Check-in closes"
          helperText="If empty, at the end."
        />
      </InputRow>

      <GroupHeading>For fans</GroupHeading>
      <TextInput source="description" label="Description" multiline minRows={2} />
      <InputRow>
        <TextInput source="ticketsUrl" label="Tickets link" type="url" />
        <TextInput source="watchUrl" label="Stream link" type="url" />
      </InputRow>
      <TextInput source="url" label="Web page" type="url" />
      <AudienceInput />
    </>
  );
}

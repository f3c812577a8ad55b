import { topicNames } from '@campus/core/features/announcements/contract';
import { Alert, AlertTitle } from '@mui/material';
import type { ReactNode } from 'react';
import { TextInput } from 'react-admin';
import { AudienceInput } from '../../inputs/audience-input';
import { ChoiceInput } from '../../inputs/choice-input';
import { InputRow } from '../../inputs/input-row';

/** Accepts a link copied from the app, such as https://campus.example/app/news/42, as its path. */
const parseScreenPath = (text: string): string => text.replace(/^https?:\/\/[^/]+\/app(?=\/)/, '');

export function AnnouncementForm(): ReactNode {
  return (
    <>
      <Alert severity="warning" role="note" sx={{ mb: 2 }}>
        <AlertTitle>This is not an emergency channel</AlertTitle>A phone gets an announcement when the app
        next opens or refreshes in the background. That can take hours, and people can turn a topic off.
      </Alert>
      <TextInput source="title" label="Title" />
      <TextInput
        source="body"
        label="Message"
        multiline
        minRows={3}
        helperText="Editing it later does not notify anyone again."
      />
      <InputRow>
        <ChoiceInput source="topic" label="Topic" choices={topicNames} />
        <TextInput
          source="path"
          label="Screen to open"
          parse={parseScreenPath}
          helperText="Optional. Paste a link from the app."
        />
      </InputRow>
      <AudienceInput />
    </>
  );
}

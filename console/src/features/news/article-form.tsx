import { newsTagNames } from '@campus/core/features/news/contract';
import type { ReactNode } from 'react';
import { TextInput } from 'react-admin';
import { AudienceInput } from '../../inputs/audience-input';
import { CampusTimeInput } from '../../inputs/campus-time-input';
import { ChoiceInput } from '../../inputs/choice-input';
import { InputRow } from '../../inputs/input-row';
import { PictureInput } from '../../inputs/picture-input';
import { RichTextInput } from '../../inputs/rich-text-input';

export function ArticleForm(): ReactNode {
  return (
    <>
      <TextInput source="title" label="Title" />
      <TextInput
        source="summary"
        label="Summary"
        multiline
        helperText="A sentence or two, shown above the text."
      />
      <PictureInput source="imageUrl" altSource="imageAlt" label="Picture" />
      <RichTextInput source="body" label="Text" />
      <InputRow>
        <TextInput source="author" label="Author" />
        <ChoiceInput source="tag" label="Topic" choices={newsTagNames} />
        <CampusTimeInput source="publishedAt" label="Date on the article" />
        <TextInput source="url" label="Page on your website" type="url" />
      </InputRow>
      <AudienceInput />
    </>
  );
}

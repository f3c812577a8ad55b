import type { ContentType } from '@campus/core/content/content-type';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data/use-api';
import { ChoiceInput } from '../../inputs/choice-input';
import type { InputProps } from '../../inputs/input-props';
import { QueryView } from '../../ui/query-view';

const MAX_CHOICES = 200;

interface RecordInputProps extends InputProps {
  /** A content type with a `name` field. */
  type: ContentType;
  emptyText?: string;
}

/** Selects a record of another content type. The value is its id. */
export function RecordInput({ type, ...input }: RecordInputProps): ReactNode {
  const query = useApiQuery(editingEndpoints(type).list, {
    perPage: MAX_CHOICES,
    sort: 'name',
    order: 'ASC',
  });
  return (
    <QueryView query={query}>
      {({ items }) => (
        <ChoiceInput
          {...input}
          choices={Object.fromEntries(items.map(({ id, fields }) => [id, String(fields.name)]))}
        />
      )}
    </QueryView>
  );
}

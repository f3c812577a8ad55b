import type { ReactNode } from 'react';
import { SelectInput } from 'react-admin';
import type { InputProps } from './input-props';

interface Props extends InputProps {
  /** Labels by value. */
  choices: Record<string, string>;
  /** What choosing nothing is called, where that is allowed. */
  emptyText?: string;
}

export function ChoiceInput({ choices, ...input }: Props): ReactNode {
  return (
    <SelectInput
      {...input}
      choices={Object.entries(choices).map(([id, name]) => ({ id, name }))}
      translateChoice={false}
      isRequired={!input.emptyText}
      sx={{ mt: 1, '& label [aria-hidden], & legend [aria-hidden]': { display: 'none' } }}
    />
  );
}

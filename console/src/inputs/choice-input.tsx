import type { ReactNode } from 'react';
import { SelectInput } from 'react-admin';
import type { InputProps } from './input-props';
import { toChoices } from './to-choices';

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
      choices={toChoices(choices)}
      translateChoice={false}
      isRequired={!input.emptyText}
      // `isRequired` is set only to drop the empty option. No other input shows an asterisk.
      sx={{ mt: 1, '& :is(.MuiInputLabel-root, legend) [aria-hidden]': { display: 'none' } }}
    />
  );
}

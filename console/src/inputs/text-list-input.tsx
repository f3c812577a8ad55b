import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-admin';
import type { InputProps } from './input-props';

const linesOf = (text: string): string[] =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** One item a line, so that a spreadsheet's column can be pasted in. */
export function TextListInput({ helperText = '', ...input }: InputProps): ReactNode {
  // The list has no place for the space or the empty line that was just typed.
  const [typed, setTyped] = useState('');
  const format = (items?: string[] | null): string => {
    const text = items?.join('\n') ?? '';
    return linesOf(typed).join('\n') === text ? typed : text;
  };
  const parse = (text: string): string[] => {
    setTyped(text);
    return linesOf(text);
  };
  return (
    <TextInput
      {...input}
      multiline
      minRows={2}
      format={format}
      parse={parse}
      helperText={`One on each line. ${helperText}`}
    />
  );
}

import type { ReactNode } from 'react';
import { NumberInput } from 'react-admin';
import { useCampus } from '../data/use-campus';
import type { InputProps } from './input-props';

/** Typed in the campus's currency, and kept as cents. */
export function MoneyInput({ label, ...input }: InputProps): ReactNode {
  return (
    <NumberInput
      {...input}
      label={`${label} (${useCampus().config.campus.currency})`}
      format={(cents: unknown) => (typeof cents === 'number' ? String(cents / 100) : '')}
      parse={(typed: string) => (typed === '' ? null : Math.round(Number(typed) * 100))}
    />
  );
}

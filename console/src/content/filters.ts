import { statusLooks } from './status';

/** A group of choices beside a list, of which one at a time applies. */
export interface Filter {
  name: string;
  label: string;
  /** Labels by value. For a filter on a field, the value is a condition that the API takes. */
  choices: Record<string, string>;
  initial?: string;
}

export const statusFilter: Filter = {
  name: 'status',
  label: 'Status',
  choices: Object.fromEntries(Object.entries(statusLooks).map(([status, { label }]) => [status, label])),
};

export const originFilter: Filter = {
  name: 'origin',
  label: 'Source',
  choices: { editor: 'Written here', imported: 'From a file or feed', overridden: 'Imported, then edited' },
};

/** Records whose field is, or lists, one of the values. */
export function choiceFilter(label: string, field: string, choices: Record<string, string>): Filter {
  const conditions = Object.entries(choices).map(([value, text]): [string, string] => [
    `${field}=${encodeURIComponent(value)}`,
    text,
  ]);
  return { name: `by-${field}`, label, choices: Object.fromEntries(conditions) };
}

/** Upcoming or past, by an instant in `field`. */
export function timeFilter(field: string): Filter {
  const upcoming = `${field}.from=now`;
  return {
    name: 'when',
    label: 'When',
    choices: { [upcoming]: 'Upcoming', [`${field}.before=now`]: 'Past' },
    initial: upcoming,
  };
}

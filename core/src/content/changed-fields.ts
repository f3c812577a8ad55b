import type { Values } from './entry';

function isBlank(value: unknown): boolean {
  return value == null || value === '' || (Array.isArray(value) && value.length === 0);
}

const hasParts = (value: unknown): value is Values => typeof value === 'object' && value !== null;

function isSame(a: unknown, b: unknown): boolean {
  if (a === b || (isBlank(a) && isBlank(b))) return true;
  return hasParts(a) && hasParts(b) && changedFields(a, b).length === 0;
}

/** The fields that differ as an editor would see it: all the ways of being blank are alike. */
export function changedFields(before: Values, after: Values): string[] {
  return Object.keys({ ...before, ...after }).filter((name) => !isSame(before[name], after[name]));
}

export function pickFields(values: Values, names: readonly string[]): Values {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/** What an editor's save lays over the imported values. Every other field goes on following its source. */
export function overridesOf(imported: Values | null, saved: Values): { edits: Values; cleared: string[] } {
  if (!imported) return { edits: saved, cleared: [] };
  const unimported = Object.keys(saved).filter((name) => !(name in imported));
  const changed = changedFields(imported, saved);
  return {
    edits: pickFields(saved, [...unimported, ...changed]),
    cleared: changed.filter((name) => saved[name] === undefined),
  };
}

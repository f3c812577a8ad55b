import { changedFields, pickFields } from '@campus/core/content/changed-fields';
import * as z from 'zod/mini';
import { personalStore } from './browser-store';
import { session } from './session';

const PREFIX = 'unsaved.';

const values = z.record(z.string(), z.unknown());
/** What was typed into a form, and the version and values that the form began from. */
const unsavedWork = z.object({ version: z.int(), base: values, changes: values });
export type UnsavedWork = z.infer<typeof unsavedWork>;

// Work that a full store refused. It then lasts only as long as the page.
const unstored = new Map<string, UnsavedWork>();
session.subscribe(() => {
  if (session.state().status === 'guest') unstored.clear();
});

export const workKey = (type: string, id = 'new'): string =>
  `${PREFIX}${session.state().profile?.id}.${type}.${id}`;

export function readUnsavedWork(key: string): UnsavedWork | undefined {
  try {
    return unstored.get(key) ?? unsavedWork.safeParse(JSON.parse(personalStore.get(key) ?? 'null')).data;
  } catch {
    return undefined;
  }
}

export function dropUnsavedWork(key: string): void {
  unstored.delete(key);
  personalStore.remove(key);
}

export function keepUnsavedWork(key: string, work: UnsavedWork): void {
  dropUnsavedWork(key);
  if (Object.keys(work.changes).length === 0) return;
  try {
    personalStore.set(
      key,
      JSON.stringify(work, (_name, value: unknown) => value ?? null),
    );
  } catch {
    unstored.set(key, work);
  }
}

/** Drops the work that a save has stored. What was typed since `submitted` moves to `saved.key`. */
export function rebaseUnsavedWork(
  key: string,
  submitted: UnsavedWork | undefined,
  saved: { key: string; version: number },
): void {
  const latest = readUnsavedWork(key);
  const initialValues = (latest ?? submitted)?.base;
  const base = { ...initialValues, ...submitted?.changes };
  const latestValues = { ...initialValues, ...latest?.changes };
  dropUnsavedWork(key);
  keepUnsavedWork(saved.key, {
    version: saved.version,
    base,
    changes: pickFields(latestValues, changedFields(base, latestValues)),
  });
}

export const hasUnsavedWork = (): boolean =>
  unstored.size > 0 || personalStore.keys().some((key) => key.startsWith(PREFIX));

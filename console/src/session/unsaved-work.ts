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

export const hasUnsavedWork = (): boolean => personalStore.keys().some((key) => key.startsWith(PREFIX));

import { ApiError } from '@campus/core/api/errors';
import { type Entry, publishing, type Status, type Values } from '@campus/core/content/entry';
import type { BaseSyntheticEvent } from 'react';
import { useNavigate } from 'react-router-dom';
import { api, queryClient } from '../../data/api';
import { readUnsavedWork, rebaseUnsavedWork, workKey } from '../../session/unsaved-work';
import { useToast } from '../../ui/use-toast';
import type { Resource } from '../definition';

const results: Record<Status, string> = {
  published: 'Saved and published.',
  scheduled: 'Saved. It will show at the time that you set.',
  draft: "Saved as a draft. The app doesn't show it.",
  expired: "Saved. Its time has passed, so the app doesn't show it.",
  deleted: 'Saved.',
};

/** Resolves with the server's objections, by field, if it has any. */
type Save = (values: Values, event?: BaseSyntheticEvent) => Promise<Record<string, string> | undefined>;

export function useSave({ type, endpoints }: Resource, entry: Entry | undefined): Save {
  const toast = useToast();
  const navigate = useNavigate();
  return async ({ publishAt, expireAt, ...fields }, event) => {
    const draft = (event?.nativeEvent as SubmitEvent).submitter?.getAttribute('value') !== 'publish';
    const contents = { ...publishing.parse({ draft, publishAt, expireAt }), fields };
    const key = workKey(type.name, entry?.id);
    const submittedWork = readUnsavedWork(key);
    try {
      const saved = await (entry
        ? api(endpoints.save, { ...contents, id: entry.id, version: entry.version })
        : api(endpoints.create, contents));
      rebaseUnsavedWork(key, submittedWork, { key: workKey(type.name, saved.id), version: saved.version });
      await queryClient.invalidateQueries();
      if (!entry) await navigate(`/${type.name}/${saved.id}`, { replace: true });
      toast(results[saved.status]);
    } catch (error) {
      toast(error as Error);
      if (!(error instanceof ApiError)) return;
      // The form then opens on the newer version, with what was typed laid over it.
      if (error.code === 'conflict') await queryClient.invalidateQueries();
      return error.fields;
    }
  };
}

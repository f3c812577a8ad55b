import type { Action } from '@campus/core/features/editing/contract';
import { useApiMutation } from '../data/use-api';
import type { Resource } from './definition';

const results: Record<Action, string> = {
  publish: 'published.',
  unpublish: 'unpublished.',
  delete: 'deleted. To undo that, look under Deleted.',
  undelete: 'brought back.',
};

export function useAction({
  endpoints,
}: Resource): ReturnType<typeof useApiMutation<Resource['endpoints']['act']>> {
  return useApiMutation(endpoints.act, {
    done: ({ count }, { action }) => (count > 0 ? `${count} ${results[action]}` : 'Nothing needed changing.'),
  });
}

import { ApiError } from '@campus/core/api/errors';
import type { Context } from '../../context';
import type { Gate } from '../../http/gate';

export function createGate(context: Context): Gate {
  const refuse = (): Promise<never> =>
    Promise.reject(
      new ApiError('unauthenticated', `Sign in to ${context.campus.profile.shortName} to see this.`),
    );
  return { viewerOf: refuse, editorOf: refuse };
}

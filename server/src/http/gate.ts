import {
  type Access,
  type Grants,
  grantsAllow,
  isEditorAccess,
  type Role,
  rolesAllow,
} from '@campus/core/access';
import { ApiError } from '@campus/core/api/errors';
import type { FastifyRequest } from 'fastify';

/** Who is calling. */
export interface Viewer {
  userId: string;
  sessionId: string;
  /** What joins the account to the registrar, courses and billing, where sign-on gave one. */
  universityId: string | null;
  roles: readonly Role[];
}

export interface Editor extends Grants {
  /** How the history of a change names them. */
  name: string;
}

export interface Gate {
  /** Throws `unauthenticated` unless the request carries a good token. */
  viewerOf: (request: FastifyRequest) => Promise<Viewer>;
  /** Read afresh for each call, so that a removal holds at once. */
  editorOf: (viewer: Viewer) => Promise<Editor>;
}

export async function admit(
  gate: Gate,
  request: FastifyRequest,
  access: Exclude<Access, 'public'>,
): Promise<{ viewer: Viewer; editor?: Editor }> {
  const viewer = await gate.viewerOf(request);
  if (isEditorAccess(access)) {
    const editor = await gate.editorOf(viewer);
    if (grantsAllow(editor, access)) return { viewer, editor };
  } else if (rolesAllow(viewer.roles, access)) {
    return { viewer };
  }
  throw new ApiError('forbidden', "Your account doesn't have access to this.");
}

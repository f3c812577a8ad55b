/** What single sign-on says about a person. One person may hold several. */
export const roles = ['student', 'staff', 'alumni'] as const;
export type Role = (typeof roles)[number];

/** What a person picked. It orders Home and filters public content, and grants nothing. */
export const personas = ['student', 'staff', 'guest', 'alumni'] as const;
export type Persona = (typeof personas)[number];

export const areas = [
  'news',
  'events',
  'places',
  'athletics',
  'shuttles',
  'registrar',
  'directory',
  'resources',
  'aid',
] as const;
export type Area = (typeof areas)[number];

/** What an admin has given a person in the console. */
export interface Grants {
  admin: boolean;
  areas: readonly Area[];
}

/** A `member` is a student or one of the staff. */
export type RoleAccess = 'signed-in' | 'member' | 'student' | 'staff';
/** A plain `editor` holds at least one area. */
export type EditorAccess = 'editor' | `editor:${Area}` | 'admin';
export type Access = 'public' | RoleAccess | EditorAccess;

export function isEditorAccess(access: Access): access is EditorAccess {
  return access === 'admin' || access.startsWith('editor');
}

export function rolesAllow(held: readonly Role[], access: RoleAccess): boolean {
  if (access === 'signed-in') return true;
  if (access === 'member') return held.includes('student') || held.includes('staff');
  return held.includes(access);
}

export function grantsAllow(grants: Grants, access: EditorAccess): boolean {
  return grants.admin || grants.areas.some((area) => access === 'editor' || access === `editor:${area}`);
}

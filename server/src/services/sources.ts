import type { Role } from '@campus/core/access';

export interface Person {
  universityId: string;
  roles: readonly Role[];
}

/** The university's learning system. */
export interface CourseSource {
  coursesOf: (person: Person, signal: AbortSignal) => Promise<unknown>;
}

/** The university's billing system. */
export interface BillingSource {
  accountOf: (person: Person, signal: AbortSignal) => Promise<unknown>;
}

import { type Role, roles } from '@campus/core/access';
import * as z from 'zod/mini';
import { createListSetting } from '../../settings';
import type { Identity } from '../identity';

/** Names in a list are tried in turn, but roles are gathered from all of theirs. */
export const claimSettings = z.object({
  SIGN_ON_ID_CLAIM: createListSetting('eduPersonUniqueId'),
  SIGN_ON_NAME_CLAIM: createListSetting('displayName,name'),
  SIGN_ON_EMAIL_CLAIM: createListSetting('mail,email'),
  SIGN_ON_ROLES_CLAIM: createListSetting('eduPersonAffiliation,eduPersonScopedAffiliation,roles'),
  SIGN_ON_STUDENT_VALUES: createListSetting('student'),
  SIGN_ON_STAFF_VALUES: createListSetting('faculty,staff,employee'),
  SIGN_ON_ALUMNI_VALUES: createListSetting('alum,alumni'),
  SIGN_ON_DOMAINS: createListSetting(''),
  SIGN_ON_SUBJECT_CLAIM: z.optional(z.string()),
  SIGN_ON_DAYS: z._default(z.coerce.number('must be a number of days').check(z.gte(1), z.lte(365)), 30),
});
export type ClaimSettings = z.infer<typeof claimSettings>;

/** OIDC claims or SAML attributes. */
export type Claims = Record<string, unknown>;

// What SAML calls the claims that OIDC, and our settings, know by a short name.
const shortNames = new Map([
  ['urn:oid:1.3.6.1.4.1.5923.1.1.1.1', 'eduPersonAffiliation'],
  ['urn:oid:1.3.6.1.4.1.5923.1.1.1.6', 'eduPersonPrincipalName'],
  ['urn:oid:1.3.6.1.4.1.5923.1.1.1.9', 'eduPersonScopedAffiliation'],
  ['urn:oid:1.3.6.1.4.1.5923.1.1.1.13', 'eduPersonUniqueId'],
  ['urn:oid:2.16.840.1.113730.3.1.3', 'employeeNumber'],
  ['urn:oid:2.16.840.1.113730.3.1.241', 'displayName'],
  ['urn:oid:0.9.2342.19200300.100.1.1', 'uid'],
  ['urn:oid:0.9.2342.19200300.100.1.3', 'mail'],
  ['urn:oasis:names:tc:SAML:attribute:subject-id', 'subject-id'],
  ['urn:oasis:names:tc:SAML:attribute:pairwise-id', 'pairwise-id'],
  ['http://schemas.microsoft.com/identity/claims/objectidentifier', 'oid'],
  ['http://schemas.microsoft.com/identity/claims/displayname', 'displayName'],
  ['http://schemas.microsoft.com/ws/2008/06/identity/claims/role', 'roles'],
  ['http://schemas.xmlsoap.org/ws/2005/05/identity/claims/emailaddress', 'mail'],
]);

// Providers write eduPersonAffiliation as eduperson_affiliation too.
const plain = (name: string): string => (shortNames.get(name) ?? name).toLowerCase().replaceAll('_', '');

/** The values of the named claims, in the order of the names. */
export function claimValues(claims: Claims, names: readonly string[]): string[] {
  return names
    .flatMap((name) => Object.entries(claims).filter(([key]) => plain(key) === plain(name)))
    .flatMap(([, value]) => value)
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .flatMap(
      (value) =>
        String(value)
          .replace(/\p{Cc}+/gu, ' ')
          .trim() || [],
    );
}

export function identityOf(
  settings: ClaimSettings,
  issuer: string,
  subject: string,
  claims: Claims,
): Identity {
  // Only our own domains are dropped, so another university's student@other.edu matches nothing.
  const unscoped = (value: string): string =>
    value.replace(/@([^@]+)$/, (scope, domain: string) =>
      settings.SIGN_ON_DOMAINS.some((ours) => ours.toLowerCase() === domain.toLowerCase()) ? '' : scope,
    );
  const held = claimValues(claims, settings.SIGN_ON_ROLES_CLAIM).map((value) =>
    unscoped(value).toLowerCase(),
  );
  const valuesOf: Record<Role, string[]> = {
    student: settings.SIGN_ON_STUDENT_VALUES,
    staff: settings.SIGN_ON_STAFF_VALUES,
    alumni: settings.SIGN_ON_ALUMNI_VALUES,
  };
  const [universityId = null] = claimValues(claims, settings.SIGN_ON_ID_CLAIM).map(unscoped).filter(Boolean);
  const [email = null] = claimValues(claims, settings.SIGN_ON_EMAIL_CLAIM);
  const [name] = claimValues(claims, settings.SIGN_ON_NAME_CLAIM);
  return {
    issuer,
    subject,
    universityId,
    email,
    displayName: name ?? email ?? universityId ?? 'University account',
    roles: roles.filter((role) => valuesOf[role].some((value) => held.includes(value.toLowerCase()))),
  };
}

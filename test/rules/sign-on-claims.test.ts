import { type Claims, claimSettings, identityOf } from '@campus/server/services/sign-on/claims';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const mapClaims = (claims: Claims, settings: object = {}) =>
  identityOf(
    claimSettings.parse({ SIGN_ON_DOMAINS: 'ours.example', ...settings }),
    'issuer',
    'subject',
    claims,
  );

test.each([
  [{ eduPersonAffiliation: ['student', 'employee', 'member'] }, ['student', 'staff']],
  [{ eduperson_affiliation: 'Faculty' }, ['staff']],
  [{ 'urn:oid:1.3.6.1.4.1.5923.1.1.1.9': ['alum@OURS.example', 'student@theirs.example'] }, ['alumni']],
  [{ eduPersonScopedAffiliation: 'student@theirs.example@ours.example' }, []],
  [{ roles: ['Student'] }, ['student']],
  [{ eduPersonAffiliation: ['member', 'affiliate', 'former-student'], groups: ['staff'] }, []],
])('%j gives the roles %j', (claims, roles) => {
  expect(mapClaims(claims).roles).toEqual(roles);
});

test('settings name a campus’s own claims and values', () => {
  const settings = {
    SIGN_ON_ID_CLAIM: 'banner_id, emplid',
    SIGN_ON_ROLES_CLAIM: 'groups',
    SIGN_ON_STUDENT_VALUES: 'UG, PG',
  };
  expect(
    mapClaims({ emplid: 4711, groups: ['pg'], name: 'Ana', email: 'a@b.example' }, settings),
  ).toMatchObject({
    universityId: '4711',
    roles: ['student'],
    displayName: 'Ana',
    email: 'a@b.example',
  });
});

test.each([
  ['007@ours.example', '007'],
  ['007@theirs.example', '007@theirs.example'],
  [' ', null],
  ['@ours.example', null],
])('eduPersonUniqueId %j maps to the university id %j', (eduPersonUniqueId, expected) => {
  expect(mapClaims({ eduPersonUniqueId }).universityId).toBe(expected);
});

test('any claim value maps to a display name without control characters', () => {
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary-ascii' })), (value) => {
      expect(mapClaims({ displayName: value, roles: value }).displayName).toMatch(/^\P{Cc}+$/u);
    }),
  );
});

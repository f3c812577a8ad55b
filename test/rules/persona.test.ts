import { getPersonaAfterSignIn, personaInForce } from '@campus/core/features/welcome/persona';
import { allFlagsOff } from '@campus/core/flags';
import { expect, test } from 'vitest';

const config = { flags: allFlagsOff, offers: { signIn: true, courses: true, billing: true, mail: true } };

test('the alumni persona applies only while alumniPersona is on', () => {
  const flags = { ...allFlagsOff, alumniPersona: true };
  expect(personaInForce('alumni', undefined, config)).toBe('guest');
  expect(personaInForce('alumni', undefined, { ...config, flags })).toBe('alumni');
});

test('a student who is not signed in is a guest', () => {
  expect(personaInForce('student', undefined, config)).toBe('guest');
});

test('the student persona needs no account on a campus without sign-in', () => {
  const offers = { ...config.offers, signIn: false };
  expect(personaInForce('student', undefined, { ...config, offers })).toBe('student');
});

test('a student employee who picked no persona is a student', () => {
  expect(personaInForce(null, ['staff', 'student'], config)).toBe('student');
});

test('a student employee who signs in again keeps the staff persona', () => {
  expect(getPersonaAfterSignIn('staff', ['student', 'staff'])).toBe('staff');
});

test("a guest who signs in gets the persona of the account's role", () => {
  expect(getPersonaAfterSignIn('guest', ['staff'])).toBe('staff');
});

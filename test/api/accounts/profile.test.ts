import { getProfile, updateProfile } from '@campus/core/features/accounts/contract';
import { getBilling } from '@campus/core/features/billing/contract';
import { getMyPoints } from '@campus/core/features/check-in/contract';
import { expect } from 'vitest';
import { test } from '../../support/api-test';

test('the picked persona is registered, outlasts the next sign-in, and grants nothing', async ({
  campus,
}) => {
  const lecturer = await campus.signIn('lecturer');
  expect(await lecturer(updateProfile, {})).toMatchObject({ persona: 'staff', universityId: 'W2000001' });

  await lecturer(updateProfile, { persona: 'student', pushEnabled: false });
  const again = await campus.signIn('lecturer');
  expect(await again(getProfile, {})).toMatchObject({
    persona: 'student',
    pushEnabled: false,
    roles: ['staff'],
  });
});

test('a student employee keeps billing and points under the staff persona', async ({ campus }) => {
  const studentEmployee = await campus.signIn('studentEmployee');
  await studentEmployee(updateProfile, { persona: 'staff' });
  expect(await studentEmployee(getBilling, {})).toEqual({ account: null });
  expect(await studentEmployee(getMyPoints, {})).toMatchObject({ total: 0 });
});

import { sampleAccounts } from '../../dev/sample-campus/accounts';
import { putSampleRecord } from '../../dev/stand-ins/sources';
import type { TestCampus } from '../support/campus';

export async function seedBalance(campus: TestCampus, balanceCents = 12_345) {
  await putSampleRecord(campus.context, 'billing', sampleAccounts.student.universityId, {
    balanceCents,
    dueDate: '2027-03-31',
    updatedAt: '2027-03-08T13:00:00.000Z',
    transactions: [{ id: '1', postedAt: '2027-03-01', description: 'Lab fee', amountCents: 4000 }],
  });
}

import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { id, nothing } from '../../api/schemas';
import { student } from '../check-in/desk-contract';
import { standings } from './contract';

export const getStudentRewards = endpoint({
  method: 'GET',
  path: '/desk/students/:userId/rewards',
  summary: "A student's prizes, as they see them",
  access: 'editor:athletics',
  input: student,
  output: standings,
});

export const collectPrize = endpoint({
  method: 'POST',
  path: '/desk/collections',
  summary: 'Marks a prize that a student has earned as collected, once',
  access: 'editor:athletics',
  input: z.extend(student, { prizeId: id }),
  output: nothing,
});

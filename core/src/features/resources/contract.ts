import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { audiences, nothing, tolerantList, webUrl } from '../../api/schemas';

const resourceLink = z.object({
  id: z.string(),
  group: z.string(),
  title: z.string(),
  description: z.nullable(z.string()),
  url: webUrl,
  audiences,
});
export type ResourceLink = z.infer<typeof resourceLink>;

export const getResources = endpoint({
  method: 'GET',
  path: '/resources',
  summary: 'Links to campus services, by group',
  access: 'public',
  input: nothing,
  output: z.object({ items: tolerantList(resourceLink) }),
});

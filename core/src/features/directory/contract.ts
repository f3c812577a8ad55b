import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { id, openEnum, text, tolerantList } from '../../api/schemas';
import { searchText } from '../../search-text';

export const MAX_RESULTS = 50;
const MAX_QUERY_LENGTH = 100;

export const isSearchable = (query: string): boolean => searchText(query).length >= 2;

const detail = z.nullable(z.string());

const directoryEntry = z.object({
  id: z.string(),
  kind: openEnum(['person', 'department'], 'department'),
  name: z.string(),
  title: detail,
  department: z.string(),
  phone: detail,
  email: detail,
  buildingId: detail,
  /** As the directory has it, where it matches no building. */
  buildingName: detail,
  room: detail,
});
export type DirectoryEntry = z.infer<typeof directoryEntry>;

export const searchDirectory = endpoint({
  method: 'GET',
  path: '/directory',
  summary: 'People and departments by name, best match first',
  access: 'public',
  input: z.object({ q: text(MAX_QUERY_LENGTH).check(z.refine(isSearchable, 'Type at least 2 characters')) }),
  output: z.object({ items: tolerantList(directoryEntry) }),
});

export const getDirectoryEntry = endpoint({
  method: 'GET',
  path: '/directory/:id',
  summary: 'One contact card',
  access: 'public',
  input: z.object({ id }),
  output: directoryEntry,
});

import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { id, nothing, requiredText } from '../../api/schemas';
import type { ContentType } from '../../content/content-type';
import { finding } from '../../content/finding';

export const listFindings = endpoint({
  method: 'GET',
  path: '/data-health',
  summary: "Data problems in the editor's areas, urgent ones first",
  access: 'editor',
  input: nothing,
  output: z.object({
    items: z.array(finding),
    /** False if any feature's check threw. */
    complete: z.boolean(),
  }),
});

const candidate = z.object({ id: z.string(), name: z.string(), likely: z.boolean() });
export type Candidate = z.infer<typeof candidate>;

/** Endpoints for a content type that has an `aliases` field. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- It would repeat every schema below.
export function createAliasEndpoints({ name, access }: ContentType) {
  const path = `/data-health/${name}/aliases`;
  const text = requiredText(500);
  return {
    suggest: endpoint({
      method: 'GET',
      path,
      summary: `The ${name} whose names are most similar to a text`,
      access,
      input: z.object({ text }),
      output: z.object({ items: z.array(candidate) }),
    }),
    add: endpoint({
      method: 'POST',
      path,
      summary: `Adds a text to the aliases of a record of ${name}`,
      access,
      input: z.object({ id, text }),
      output: nothing,
    }),
  };
}

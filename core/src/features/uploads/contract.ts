import * as z from 'zod/mini';
import { type Area, areas, type EditorAccess } from '../../access';
import { CSV_MEDIA_TYPE, endpoint } from '../../api/endpoint';
import { document, instant, isoDate, nothing, requiredText } from '../../api/schemas';
import { importReport } from '../../content/import-report';

export const UPLOAD_LIMIT_MB = 200;

/** Header by field name. An empty header skips the field. */
const columnMapping = z.record(z.string(), z.string());
export type ColumnMapping = z.infer<typeof columnMapping>;

const uploadOptions = z
  .object({
    columns: z.optional(columnMapping),
    from: z.optional(isoDate),
    to: z.optional(isoDate),
    staffOnly: z.optional(z.boolean()),
  })
  .check(z.refine(({ from, to }) => !from || !to || from <= to, 'The last day is before the first'));
export type UploadOptions = z.infer<typeof uploadOptions>;

const uploadedTable = z.object({
  /** Each header, with the first non-empty value of its column. */
  headers: z.array(z.object({ name: z.string(), sample: z.string() })),
  /** The mapping inferred from header names alone. */
  detectedMapping: columnMapping,
});
export type UploadedTable = z.infer<typeof uploadedTable>;

const upload = z.object({
  id: z.string(),
  fileName: z.string(),
  table: z.nullable(uploadedTable),
  options: uploadOptions,
  /** Non-null while a check or an import is running. */
  rowsRead: z.nullable(z.int()),
  report: z.nullable(importReport),
  applied: z.boolean(),
});
export type Upload = z.infer<typeof upload>;

const uploadKind = z.object({
  name: z.string(),
  area: z.enum(areas),
  formats: z.string(),
  sourcePerFile: z.boolean(),
  asks: z.array(z.enum(['dates', 'staffOnly'])),
  columns: z.array(
    z.object({ field: z.string(), header: z.string(), needed: z.boolean(), example: z.string() }),
  ),
  last: z.nullable(z.object({ fileName: z.string(), appliedAt: instant, appliedBy: z.string() })),
});
export type UploadKind = z.infer<typeof uploadKind>;

export const listUploadKinds = endpoint({
  method: 'GET',
  path: '/uploads',
  summary: 'The kinds of file that the editor may upload',
  access: 'editor',
  input: nothing,
  output: z.object({ items: z.array(uploadKind) }),
});

/** The upload endpoints of one import kind, restricted to editors of its `area`. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- It would repeat every schema below.
export function createUploadEndpoints({ name, area }: { name: string; area: Area }) {
  const path = `/uploads/${name}`;
  const access: EditorAccess = `editor:${area}`;
  const id = z.uuid();
  return {
    template: endpoint({
      method: 'GET',
      path: `${path}/template.csv`,
      summary: `A table of ${name} to fill in`,
      access,
      input: nothing,
      output: document,
      produces: CSV_MEDIA_TYPE,
    }),
    send: endpoint({
      method: 'POST',
      path,
      summary: `Stores a file of ${name} without importing it`,
      access,
      input: z.object({ fileName: requiredText(255) }),
      output: upload,
      takesFile: true,
    }),
    get: endpoint({
      method: 'GET',
      path: `${path}/:id`,
      summary: `The progress and report of an upload of ${name}`,
      access,
      input: z.object({ id }),
      output: upload,
    }),
    check: endpoint({
      method: 'POST',
      path: `${path}/:id/check`,
      summary: `Dry-runs an upload of ${name}`,
      access,
      input: z.object({ id, options: uploadOptions }),
      output: upload,
    }),
    apply: endpoint({
      method: 'POST',
      path: `${path}/:id/apply`,
      summary: `Imports an upload of ${name}, with the options of its last check`,
      access,
      input: z.object({ id, confirmRemoval: z.optional(z.boolean()) }),
      output: upload,
    }),
  };
}

import { grantsAllow } from '@campus/core/access';
import { ApiError } from '@campus/core/api/errors';
import {
  createUploadEndpoints,
  listUploadKinds,
  UPLOAD_LIMIT_MB,
} from '@campus/core/features/uploads/contract';
import type { Context } from '../../context';
import { listImportKinds } from '../../feature';
import { route, type Route } from '../../http/route';
import { sentFile } from '../../http/sent-file';
import type { ImportKind } from '../../imports/import-kind';
import type { Columns } from '../../imports/table/columns';
import { writeCsv } from '../../imports/table/write-csv';
import { describeKind, readUpload } from './read-uploads';
import { receiveUpload } from './receive-upload';
import { runUpload } from './run-upload';

function writeTemplate(columns: Columns): string {
  const headerRow = Object.values(columns).map(({ headers }) => headers[0]);
  const exampleRow = Object.values(columns).map(({ example }) => example);
  return writeCsv([headerRow, exampleRow]);
}

function createKindRoutes(context: Context, kind: ImportKind): Route[] {
  const endpoints = createUploadEndpoints(kind);
  const { columns } = kind;
  return [
    route(endpoints.send, async ({ input, request }) => {
      const id = await receiveUpload(context, kind, input.fileName, sentFile(request, UPLOAD_LIMIT_MB));
      return readUpload(context, kind, id);
    }),
    route(endpoints.get, ({ input }) => readUpload(context, kind, input.id)),
    route(endpoints.check, async ({ input: { id, options }, editor }) => {
      const upload = await readUpload(context, kind, id);
      return runUpload(context, { kind, upload, options, editorName: editor.name, dryRun: true });
    }),
    route(endpoints.apply, async ({ input: { id, confirmRemoval }, editor }) => {
      const upload = await readUpload(context, kind, id);
      const { report, options } = upload;
      if (!report) throw new ApiError('refused', 'Check the file before you apply it.');
      return runUpload(context, {
        kind,
        upload,
        options,
        editorName: editor.name,
        dryRun: false,
        confirmRemoval,
      });
    }),
    ...(columns ? [route(endpoints.template, () => writeTemplate(columns))] : []),
  ];
}

export function createUploadRoutes(context: Context): Route[] {
  const kinds = listImportKinds(context.features);
  return [
    route(listUploadKinds, async ({ editor }) => {
      const permittedKinds = kinds.filter(({ area }) => grantsAllow(editor, `editor:${area}`));
      return { items: await Promise.all(permittedKinds.map((kind) => describeKind(context.db, kind))) };
    }),
    ...kinds.flatMap((kind) => createKindRoutes(context, kind)),
  ];
}

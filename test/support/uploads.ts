import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Area } from '@campus/core/access';
import type { Client } from '@campus/core/api/client';
import { createUploadEndpoints, type UploadOptions } from '@campus/core/features/uploads/contract';
import type { Contents } from '../../dev/import-text';
import type { TestCampus } from './campus';

/** Sends a file as the upload page does, and returns the upload with its remaining steps. */
export async function sendUpload(
  client: Client,
  kind: { name: string; area: Area },
  fileName: string,
  contents: Contents,
) {
  const endpoints = createUploadEndpoints(kind);
  const upload = await client(endpoints.send, { fileName }, { file: new Blob([Buffer.from(contents)]) });
  const { id } = upload;
  return {
    ...upload,
    read: () => client(endpoints.get, { id }),
    check: (options: UploadOptions = upload.options) => client(endpoints.check, { id, options }),
    apply: (confirmRemoval = false) => client(endpoints.apply, { id, confirmRemoval }),
  };
}

/** A `resources` table with one link for each of `titles`. */
export function createResourcesCsv(titles: string[]) {
  return ['Group,Title,URL', ...titles.map((title) => `Study,${title},https://example.edu`), ''].join('\n');
}

/** Declares a body of `contentLength` bytes, sends none of it, and returns the JSON response. */
export async function postHeadersOnly(campus: TestCampus, path: string, contentLength: number) {
  const editor = await campus.signIn('editor');
  const headers = {
    ...editor.headers(),
    'content-type': 'application/octet-stream',
    'content-length': contentLength,
  };
  const clientRequest = request(campus.url + path, { method: 'POST', headers });
  clientRequest.flushHeaders();
  const [response] = await once(clientRequest, 'response');
  const body = await json(response);
  clientRequest.destroy();
  return body;
}

import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const MAX_HEAP_MEGABYTES = 1024;

// Inline, so that the worker starts the same way from TypeScript sources and from the production bundle.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const readWorkbook = require(workerData.readerPath).default;
  readWorkbook(Buffer.from(workerData.bytes)).then((sheets) => parentPort.postMessage(sheets));
`;

interface Sheet {
  data: unknown[][];
}

/** The reader parses synchronously: on the main thread, a large workbook would block the API for seconds. */
export function parseWorkbookInWorker(bytes: Uint8Array): Promise<Sheet[]> {
  const readerPath = createRequire(import.meta.url).resolve('read-excel-file/node');
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { readerPath, bytes },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  return new Promise((resolve, reject) => {
    worker.once('message', resolve);
    worker.once('error', reject);
    worker.once('exit', (exitCode) =>
      reject(new Error(`The workbook worker exited with code ${exitCode} and no result.`)),
    );
  });
}

import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const MAX_HEAP_MEGABYTES = 1024;
const MAX_YOUNG_GENERATION_MEGABYTES = 12;

// Inline, so that the worker starts the same way from TypeScript sources and from the production bundle.
const WORKER_SOURCE = `
  const { parentPort, workerData: { modulePath, exportName, input } } = require('node:worker_threads');
  const result = require(modulePath)[exportName](typeof input === 'string' ? input : Buffer.from(input));
  Promise.resolve(result).then((output) => parentPort.postMessage(output));
`;

/** Calls a package's parser in a worker thread. On the main thread, a large `input` would block the API for seconds. */
export function callInWorker<Output>(
  packageName: string,
  exportName: string,
  input: string | Uint8Array,
): Promise<Output> {
  const modulePath = createRequire(import.meta.url).resolve(packageName);
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { modulePath, exportName, input },
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES,
      maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_MEGABYTES,
    },
  });
  return new Promise((resolve, reject) => {
    worker.once('message', resolve);
    worker.once('error', reject);
    worker.once('exit', (exitCode) =>
      reject(new Error(`The worker for ${packageName} exited with code ${exitCode} and no result.`)),
    );
  });
}

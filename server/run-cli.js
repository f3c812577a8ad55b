// Runs src/cli/main.ts without a build step. A TypeScript loader resolves and transforms about 900 modules one
// by one, which takes over twice as long as bundling them first, and 60 MB more.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, stop } from 'esbuild';

/** Leaves third-party packages out of the bundle, under URLs that also resolve from `outputDirectory`. */
const externalPackages = {
  name: 'external-packages',
  setup({ onResolve }) {
    onResolve({ filter: /^[^.]/ }, ({ path }) =>
      path.startsWith('@campus/') ? undefined : { path: import.meta.resolve(path), external: true },
    );
  },
};

// One directory for each process, so that concurrent commands and read-only installs work.
const outputDirectory = mkdtempSync(join(tmpdir(), 'campus-cli-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['./src/cli/main.ts'],
  outdir: outputDirectory,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  define: { 'import.meta.url': JSON.stringify(import.meta.url) },
  plugins: [externalPackages],
});
await stop();
await import(pathToFileURL(join(outputDirectory, 'main.mjs')).href);

import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    rolldownOptions: { input: { canvas: 'src/canvas/index.ts', http: 'src/http/index.ts' } },
  },
});

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  base: '/console/',
  plugins: [react(), compression({ algorithms: ['brotliCompress', 'gzip'] })],
  build: { chunkSizeWarningLimit: 1500, reportCompressedSize: false },
});

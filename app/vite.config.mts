import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';

// Libraries keep their browser code in .web files. The app itself has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// The toast library ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  base: '/app/',
  plugins: [
    react(),
    // The service worker holds the app's own files and nothing else: no reply from the API passes through it.
    VitePWA({
      manifest: false,
      injectRegister: false,
      workbox: {
        clientsClaim: true,
        inlineWorkboxRuntime: true,
        importScripts: ['notification-taps.js'],
        globPatterns: ['**/*.{html,js,mjs,css}'],
      },
    }),
    compression({ algorithms: ['brotliCompress', 'gzip'] }),
  ],
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  worker: { format: 'es' },
  build: {
    // Only the map's library, which is fetched on demand, comes near this.
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      moduleTypes,
      checks: { bundlerTimings: false },
      // One file for all that the first screen needs compresses better than many.
      output: { codeSplitting: { groups: [{ name: 'app', tags: ['$initial'] }] } },
    },
  },
});

import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { precompileBundle } from './precompileBundle';

// React Native libraries publish their browser implementations as `.web.*` files.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Mode `workspace` expects the API at `/api` and the dev routes at `/dev`, on the page's origin. */
export default defineConfig(({ command }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  appType: 'mpa',
  define: { __DEV__: JSON.stringify(command === 'serve'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'], rolldownOptions: { resolve: { extensions } } },
  worker: { format: 'es' },
  plugins: [precompileBundle()],
  build: {
    rolldownOptions: {
      checks: { moduleLevelDirective: false },
      input: fileURLToPath(new URL('phone.html', import.meta.url)),
    },
  },
}));

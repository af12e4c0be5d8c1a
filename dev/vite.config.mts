import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { type Plugin, defineConfig, normalizePath } from 'vite';

const resolvePath = (path: string) =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

/** Libraries ship their browser builds as `.web.*` files; the app has none. */
const extensions = ['.tsx', '.ts', '.mjs', '.js']
  .map(extension => `.web${extension}`)
  .concat('.tsx', '.ts', '.mjs', '.js', '.json');

/** react-native-toast-message ships JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs Reanimated's Babel pass, as Metro does, on the files that use it. */
function createWorkletsPlugin(): Plugin {
  const sourceDirectory = resolvePath('../src/');
  return {
    name: 'worklets',
    async transform(source, filename) {
      if (
        !filename.startsWith(sourceDirectory) ||
        !source.includes('react-native-reanimated')
      ) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: resolvePath('../build/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));

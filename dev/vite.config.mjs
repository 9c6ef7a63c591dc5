import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const HOST = '127.0.0.1';
const PAGES = ['index.html', 'app.html'];
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

// React Native libraries keep their browser code in .web files, and some publish JSX in .js files.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];
const moduleTypes = { '.js': 'jsx' };

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Reanimated finds the values that an animated style depends on through this Babel plugin. */
const workletsPlugin = {
  name: 'react-native-worklets',
  transform: {
    filter: {
      id: { include: /\.(js|tsx?)$/, exclude: /node_modules\/(?!react-native-gesture-handler\/)/ },
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(sourceCode, filename) {
      const result = await transformAsync(sourceCode, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return { code: result.code, map: result.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  appType: 'mpa',
  plugins: [workletsPlugin],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  server: { host: HOST },
  preview: { host: HOST },
  optimizeDeps: {
    // Both pages are scanned at startup. A dependency found later would reload the page.
    entries: PAGES,
    rolldownOptions: { moduleTypes, plugins: [workletsPlugin], resolve: { extensions } },
  },
  build: {
    outDir: resolvePath('../build/preview'),
    emptyOutDir: true,
    rolldownOptions: { input: PAGES.map(resolvePath), moduleTypes },
  },
}));

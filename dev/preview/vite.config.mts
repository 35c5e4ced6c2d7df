import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const rootDirectory = path.resolve(import.meta.dirname, '../..');
const portOffset = Number(process.env.PORT_OFFSET ?? 0);

// The `.web` extensions select libraries' own browser builds. The app has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    const [filename = id] = id.split('?');
    const isScript = /\.(m?js|tsx?)$/.test(filename) && !filename.includes('/.vite/');
    if (!isScript || !code.includes('react-native-reanimated')) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(rootDirectory, `node_modules/.vite/offset-${portOffset}`),
  publicDir: path.join(rootDirectory, 'android/app/src/main/assets'),
  plugins: [workletsPlugin],
  define: {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'import.meta.env.PORT_OFFSET': portOffset,
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    tsconfigPaths: true,
  },
  // UI Kitten and the chart library publish JSX in `.js` files.
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      plugins: [workletsPlugin],
    },
  },
  build: { rolldownOptions: { moduleTypes: { '.js': 'jsx' } } },
}));

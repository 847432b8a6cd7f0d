import path from 'node:path';

import type { InlineConfig } from 'vite';

import { createCameraScenesPlugin } from './cameraScenesPlugin';
import { createWorkletsPlugin } from './workletsPlugin';

// Libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    configFile: false,
    root: path.join(__dirname, '..'),
    mode,
    logLevel: 'warn',
    clearScreen: false,
    plugins: [
      createWorkletsPlugin(),
      createCameraScenesPlugin(),
      import('@vitejs/plugin-react').then(({ default: createReactPlugin }) =>
        createReactPlugin(),
      ),
    ],
    define: {
      global: 'globalThis',
      __DEV__: String(mode === 'development'),
      'process.env': '{}',
    },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
      },
    },
  };
}

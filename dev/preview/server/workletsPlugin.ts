import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_SOURCES = [
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller|zoom-toolkit)\/.*\.js$/,
  /\/app\/src\/.*\.tsx?$/,
];
// Babel is slow, so it skips the files that cannot contain a worklet.
const WORKLET_MARKERS =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;

/** Compiles worklets as app/babel.config.js does. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: WORKLET_SOURCES, code: WORKLET_MARKERS },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}

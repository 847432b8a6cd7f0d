import path from 'node:path';

import {
  findForbiddenSources,
  findMissingCodegenOutput,
  findUnlinkedLibraries,
  listPackageDirectories,
} from './nativeChecks';

const NODE_MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');
const SVG_DIRECTORY = path.join(NODE_MODULES_DIRECTORY, 'react-native-svg');

describe('findForbiddenSources', () => {
  test.each([
    'dev/seed/logins.ts',
    'e2e/support/fakes.ts',
    'bench/main.ts',
    'server/src/config.ts',
    'node_modules/react-native-web/dist/index.js',
    'app/node_modules/react-native-web/dist/index.js',
  ])('reports %s', source => {
    expect(findForbiddenSources([`/kulis/${source}`], '/kulis')).toEqual([
      source,
    ]);
  });

  test.each([
    'app/src/device/deviceServices.ts',
    'domain/src/money.ts',
    'node_modules/library/dev/index.js',
    'node_modules/react-native-webview/index.js',
  ])('accepts %s in a checkout below a directory named dev', source => {
    expect(
      findForbiddenSources([`/home/dev/kulis/${source}`], '/home/dev/kulis'),
    ).toEqual([]);
  });
});

test('listPackageDirectories returns each innermost package once', () => {
  const directories = listPackageDirectories([
    '/kulis/app/index.js',
    '/kulis/node_modules/a/index.js',
    '/kulis/node_modules/a/lib/util.js',
    '/kulis/node_modules/a/node_modules/@scope/b/index.js',
  ]);

  expect(directories).toEqual([
    '/kulis/node_modules/a',
    '/kulis/node_modules/a/node_modules/@scope/b',
  ]);
});

describe.each(['ios', 'android'])('findUnlinkedLibraries on %s', platform => {
  test('reports a native library that autolinking does not list', () => {
    expect(findUnlinkedLibraries([SVG_DIRECTORY], [], platform)).toEqual([
      SVG_DIRECTORY,
    ]);
  });

  test('reports a native library that is linked only on the other platform', () => {
    const library = {
      root: SVG_DIRECTORY,
      platforms: { ios: {}, android: {}, [platform]: null },
    };

    expect(findUnlinkedLibraries([SVG_DIRECTORY], [library], platform)).toEqual(
      [SVG_DIRECTORY],
    );
  });

  test('accepts a linked native library', () => {
    const library = { root: SVG_DIRECTORY, platforms: { [platform]: {} } };

    expect(findUnlinkedLibraries([SVG_DIRECTORY], [library], platform)).toEqual(
      [],
    );
  });

  test.each(['zod', 'react-native'])(
    'accepts %s without autolinking',
    packageName => {
      const directory = path.join(NODE_MODULES_DIRECTORY, packageName);

      expect(findUnlinkedLibraries([directory], [], platform)).toEqual([]);
    },
  );
});

test('findMissingCodegenOutput reports a library without generated files', () => {
  const missingNames = findMissingCodegenOutput(
    ['rnsvg', 'RNShareSpec'],
    ['jni/RNShareSpec.h'],
  );

  expect(missingNames).toEqual(['rnsvg']);
});

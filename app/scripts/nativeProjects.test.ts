import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';

const APP_DIRECTORY = path.dirname(__dirname);

function readAppFile(relativePath) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

function listUsageDescriptionKeys(relativePath) {
  return readAppFile(relativePath)
    .match(/NS\w+UsageDescription/g)
    .sort();
}

const fontFileNames = readdirSync(
  path.join(APP_DIRECTORY, 'assets/fonts'),
).filter(fileName => fileName.endsWith('.ttf'));

describe.each(fontFileNames)('%s', fileName => {
  test('is copied into the iOS app', () => {
    expect(readAppFile('ios/Kulis.xcodeproj/project.pbxproj')).toContain(
      `/* ${fileName} in Resources */,`,
    );
  });

  test('is registered in Info.plist', () => {
    expect(readAppFile('ios/Kulis/Info.plist')).toContain(
      `<string>${fileName}</string>`,
    );
  });
});

test.each(['en', 'tr'])('every iOS permission has a text in %s', language => {
  expect(
    listUsageDescriptionKeys(`ios/Kulis/${language}.lproj/InfoPlist.strings`),
  ).toEqual(listUsageDescriptionKeys('ios/Kulis/Info.plist'));
});

test('the iOS version equals the package version', () => {
  expect(readAppFile('ios/Config/Kulis.xcconfig')).toContain(
    `MARKETING_VERSION = ${version}\n`,
  );
});

test('both platforms have the same build number', () => {
  const [, versionCode] = readAppFile('android/app/build.gradle').match(
    /versionCode (\d+)/,
  );

  expect(readAppFile('ios/Config/Kulis.xcconfig')).toContain(
    `CURRENT_PROJECT_VERSION = ${versionCode}\n`,
  );
});

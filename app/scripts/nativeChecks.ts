import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export type NativePlatform = 'ios' | 'android';

/** An entry of `dependencies` in the output of `react-native config`. */
export interface AutolinkedLibrary {
  root: string;
  platforms: Partial<Record<NativePlatform, object | null>>;
}

const FORBIDDEN_SOURCE_PATTERNS = [
  /^(dev|e2e|bench|server)\//,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
];

/** Returns the sources that a release bundle must not contain, relative to repositoryDirectory. */
export function findForbiddenSources(
  sourcePaths: string[],
  repositoryDirectory: string,
): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(repositoryDirectory, sourcePath))
    .filter(relativePath =>
      FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(relativePath)),
    );
}

/** Returns the directory of every npm package that contains one of sourcePaths. */
export function listPackageDirectories(sourcePaths: string[]): string[] {
  const directories = sourcePaths.flatMap(
    sourcePath =>
      /^.*\/node_modules\/(?:@[^/]+\/)?[^/]+/.exec(sourcePath) ?? [],
  );
  return [...new Set(directories)];
}

function hasNativeCode(
  packageDirectory: string,
  platform: NativePlatform,
): boolean {
  if (platform === 'ios') {
    return readdirSync(packageDirectory).some(name =>
      name.endsWith('.podspec'),
    );
  }
  return ['build.gradle', 'build.gradle.kts'].some(name =>
    existsSync(path.join(packageDirectory, 'android', name)),
  );
}

/** Returns the packageDirectories that have native code for platform and are not autolinked there. */
export function findUnlinkedLibraries(
  packageDirectories: string[],
  autolinkedLibraries: AutolinkedLibrary[],
  platform: NativePlatform,
): string[] {
  const linkedDirectories = autolinkedLibraries
    .filter(library => library.platforms[platform])
    .map(library => library.root);
  return packageDirectories.filter(
    directory =>
      // The Podfile and the Gradle plugin link React Native itself.
      !directory.endsWith('/node_modules/react-native') &&
      hasNativeCode(directory, platform) &&
      !linkedDirectories.includes(directory),
  );
}

/** Returns the codegen library names that are part of none of generatedPaths. */
export function findMissingCodegenOutput(
  libraryNames: string[],
  generatedPaths: string[],
): string[] {
  return libraryNames.filter(
    name => !generatedPaths.some(generatedPath => generatedPath.includes(name)),
  );
}

import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import appPackage from '../package.json';
import {
  type AutolinkedLibrary,
  findForbiddenSources,
  findMissingCodegenOutput,
  findUnlinkedLibraries,
  listPackageDirectories,
  type NativePlatform,
} from './nativeChecks';

/** Metro writes one section for each module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const APP_DIRECTORY = path.dirname(__dirname);
const REPOSITORY_DIRECTORY = path.dirname(APP_DIRECTORY);
const PLATFORMS: NativePlatform[] = ['ios', 'android'];
// The bundles are never run, so any HTTPS URL will do.
const EXAMPLE_API_URL = 'https://kulis.example.com';

function getPackageDirectory(packageName: string): string {
  const directory = [APP_DIRECTORY, REPOSITORY_DIRECTORY]
    .map(parentDirectory =>
      path.join(parentDirectory, 'node_modules', packageName),
    )
    .find(existsSync);
  if (!directory) {
    throw new Error(`${packageName} is not installed. Run npm ci.`);
  }
  return directory;
}

function runCommand(command: string, commandArguments: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(
    command,
    commandArguments,
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, KULIS_API_URL: EXAMPLE_API_URL },
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (status !== 0) {
    throw new Error(
      `${command} ${commandArguments.join(' ')} failed:\n${error?.message ?? stdout + stderr}`,
    );
  }
  return stdout;
}

function runReactNativeScript(
  scriptName: string,
  scriptArguments: string[],
): string {
  const scriptPath = path.join(getPackageDirectory('react-native'), scriptName);
  return runCommand(process.execPath, [scriptPath, ...scriptArguments]);
}

function assertEmpty(violations: string[], message: string): void {
  if (violations.length > 0) {
    throw new Error([`${message}:`, ...violations].join('\n  '));
  }
}

function checkCodegen(
  platform: NativePlatform,
  libraries: AutolinkedLibrary[],
  outputDirectory: string,
): void {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${APP_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const libraryNames: string[] = libraries.flatMap(
    ({ root }) =>
      JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'))
        .codegenConfig?.name ?? [],
  );
  const generatedPaths = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  });
  assertEmpty(
    findMissingCodegenOutput(libraryNames, generatedPaths),
    `Codegen generated no ${platform} files for`,
  );
  console.log(`${platform}: codegen ran for ${libraryNames.length} libraries`);
}

function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMap: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sections.flatMap(section => section.map.sources);
}

function checkReleaseBundle(
  platform: NativePlatform,
  libraries: AutolinkedLibrary[],
  bundlePath: string,
): void {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourcePaths = readSourcePaths(sourceMapPath);
  assertEmpty(
    findForbiddenSources(sourcePaths, REPOSITORY_DIRECTORY),
    `The ${platform} release bundle contains forbidden sources`,
  );

  // Autolinking reads only app/package.json, whereas Metro resolves any hoisted package.
  const packageDirectories = listPackageDirectories([
    ...sourcePaths,
    ...Object.keys(appPackage.dependencies).map(getPackageDirectory),
  ]);
  assertEmpty(
    findUnlinkedLibraries(packageDirectories, libraries, platform),
    `Native libraries are not autolinked on ${platform}`,
  );
  console.log(
    `${platform}: ${sourcePaths.length} modules bundled, ${libraries.length} native libraries autolinked`,
  );
}

function compileBytecode(platform: NativePlatform, bundlePath: string): void {
  const compilerPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabyteCount = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(1)} MB of Hermes bytecode`);
}

function checkPlatforms(outputDirectory: string): void {
  const libraries = Object.values<AutolinkedLibrary>(
    JSON.parse(runReactNativeScript('cli.js', ['config'])).dependencies,
  );
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    checkCodegen(platform, libraries, path.join(outputDirectory, platform));
    checkReleaseBundle(platform, libraries, bundlePath);
    compileBytecode(platform, bundlePath);
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kulis-native-'));
try {
  checkPlatforms(temporaryDirectory);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}

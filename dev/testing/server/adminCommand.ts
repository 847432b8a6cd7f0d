import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const ENTRY_POINT = path.join(__dirname, '../../../server/src/cli/main.ts');

/** Runs "npm run admin" in a child process and resolves to the lines of its stdout. */
export async function runAdminCommand(
  args: string[],
  environment: NodeJS.ProcessEnv,
): Promise<string[]> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--require', require.resolve('tsx/cjs'), ENTRY_POINT, ...args],
    { env: { ...process.env, ...environment } },
  );
  return stdout.trimEnd().split('\n');
}

import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';

/** The URL class rejects the address of a Unix socket, such as postgres://kulis@/kulis. */
const URL_PASSWORD_PATTERN = /^(\w+:\/\/[^:/]*):([^/]*)@/;

export function dumpDatabase(
  databaseUrl: string,
  snapshotId: string,
  dumpPath: string,
): Promise<void> {
  return runTool('pg_dump', databaseUrl, [
    '--format=custom',
    `--snapshot=${snapshotId}`,
    `--file=${dumpPath}`,
  ]);
}

/** A failed restore changes nothing. */
export function restoreDatabase(
  databaseUrl: string,
  dumpPath: string,
): Promise<void> {
  return runTool('pg_restore', databaseUrl, [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    dumpPath,
  ]);
}

async function runTool(
  toolName: string,
  databaseUrl: string,
  args: string[],
): Promise<void> {
  // Every user of the machine can read a process's arguments, so the password goes in its environment.
  const password = URL_PASSWORD_PATTERN.exec(databaseUrl)?.[2];
  const urlWithoutPassword = databaseUrl.replace(URL_PASSWORD_PATTERN, '$1@');
  const env = {
    ...process.env,
    ...(password && { PGPASSWORD: decodeURIComponent(password) }),
  };
  try {
    await promisify(execFile)(
      toolName,
      ['--no-password', `--dbname=${urlWithoutPassword}`, ...args],
      { env },
    );
  } catch (cause) {
    const { code, signal, stderr } = cause as ExecFileException;
    throw new Error(
      code === 'ENOENT'
        ? `PATH does not contain ${toolName}. Install PostgreSQL's client programs.`
        : `${toolName} failed (${signal ?? code}): ${stderr?.trim()}`,
      { cause },
    );
  }
}

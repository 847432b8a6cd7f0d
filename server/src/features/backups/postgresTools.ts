import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';

import { Client } from 'pg';

/** The URL class rejects the address of a Unix socket, such as postgres://kulis@/kulis. */
const USER_INFO_PASSWORD_PATTERN = /^(\w+:\/\/[^:/]*):[^/]*@/;
const QUERY_PASSWORD_PATTERN = /([?&])password=[^&]*&?/;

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
  const { password } = new Client(databaseUrl);
  const env = { ...process.env, ...(password && { PGPASSWORD: password }) };
  const urlWithoutPassword = databaseUrl
    .replace(USER_INFO_PASSWORD_PATTERN, '$1@')
    .replace(QUERY_PASSWORD_PATTERN, '$1');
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

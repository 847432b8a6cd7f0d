import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ENTRY_POINTS = {
  real: path.join(__dirname, '../../server/src/main.ts'),
  stub: path.join(__dirname, 'stubSuggestionsMain.ts'),
};

export interface ServerProcessOptions {
  suggestions: keyof typeof ENTRY_POINTS;
  databaseUrl: string;
  mediaDirectory: string;
  environment?: NodeJS.ProcessEnv;
  onLogLine?(line: string): void;
}

export interface ServerProcess {
  url: string;
  childProcess: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the API in a child process, on a free port unless options.environment sets PORT. */
export async function startServerProcess(
  options: ServerProcessOptions,
): Promise<ServerProcess> {
  const childProcess = spawn(
    process.execPath,
    [
      '--require',
      require.resolve('tsx/cjs'),
      ENTRY_POINTS[options.suggestions],
    ],
    {
      env: {
        ...process.env,
        DATABASE_URL: options.databaseUrl,
        MEDIA_DIRECTORY: options.mediaDirectory,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        ...options.environment,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(childProcess, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', line => {
      options.onLogLine?.(line);
      if (line.includes('"Server listening"')) {
        resolve(JSON.parse(line).port);
      }
    });
    childProcess.once('exit', exitCode =>
      reject(
        new Error(`The server exited with code ${exitCode} before listening`),
      ),
    );
  });
  return {
    url: `http://127.0.0.1:${port}`,
    childProcess,
    async stop(signal = 'SIGTERM') {
      childProcess.kill(signal);
      await exit;
    },
  };
}

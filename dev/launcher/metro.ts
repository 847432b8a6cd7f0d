import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../app');
const CLI_PATH = path.join(
  require.resolve('react-native/package.json'),
  '../cli.js',
);

export interface MetroProcess {
  stop(): Promise<void>;
}

/** A failure of Metro is only reported, because the API and the preview work without it. */
export function startMetro(host: string, port: number): MetroProcess {
  const childProcess = spawn(
    process.execPath,
    [CLI_PATH, 'start', '--no-interactive', `--host=${host}`, `--port=${port}`],
    { cwd: APP_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const exit = once(childProcess, 'exit').then(([exitCode]) => {
    if (exitCode) {
      console.error(`Metro exited with code ${exitCode}`);
    }
  });
  return {
    async stop() {
      childProcess.kill();
      await exit;
    },
  };
}

import { execFile } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import express, { type RequestHandler } from 'express';

import { createApiProxy } from './apiProxy';

export const PREVIEW_HOST = '127.0.0.1';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves apiUrl under /api, and every other path with servePage. */
export async function startPreviewServer(
  httpServer: http.Server,
  {
    port,
    apiUrl,
    servePage,
  }: { port: number; apiUrl: string; servePage: RequestHandler },
): Promise<PreviewServer> {
  const app = express().use('/api', createApiProxy(apiUrl)).use(servePage);
  await once(
    httpServer.on('request', app).listen(port, PREVIEW_HOST),
    'listening',
  );
  return {
    url: `http://${PREVIEW_HOST}:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

/** Uses a child process because jest cannot load Vite, which is an ES module. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      '--require',
      require.resolve('tsx/cjs'),
      path.join(__dirname, 'buildMain.ts'),
      path.resolve(outputDirectory),
    ],
    { env: { ...process.env, NODE_ENV: 'production' } },
  );
}

/** Serves the output of buildPreview on a free port. */
export function servePreviewBuild(
  buildDirectory: string,
  apiUrl: string,
): Promise<PreviewServer> {
  return startPreviewServer(http.createServer(), {
    port: 0,
    apiUrl,
    servePage: express.static(buildDirectory),
  });
}

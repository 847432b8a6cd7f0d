import http from 'node:http';

import { type PreviewServer, startPreviewServer } from './previewServer';
import { createViteConfig } from './viteConfig';

/** Serves the preview from its source, with hot module replacement. */
export async function startViteServer(
  port: number,
  apiUrl: string,
): Promise<PreviewServer> {
  const { createServer } = await import('vite');
  const httpServer = http.createServer();
  const vite = await createServer({
    ...createViteConfig('development'),
    server: { middlewareMode: true, ws: { server: httpServer } },
  });
  const server = await startPreviewServer(httpServer, {
    port,
    apiUrl,
    servePage: vite.middlewares,
  });
  return {
    url: server.url,
    async close() {
      await vite.close();
      await server.close();
    },
  };
}

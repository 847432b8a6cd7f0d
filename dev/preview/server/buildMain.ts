import { createViteConfig } from './viteConfig';

void import('vite').then(({ build }) =>
  build({
    ...createViteConfig('production'),
    build: { outDir: process.argv[2], emptyOutDir: true, minify: false },
  }),
);

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import { createPageRouter, pagePathPattern } from '../src/modules/backoffice/page.js';

async function buildPage(outputDirectory: string): Promise<void> {
  const { build } = await import('vite');
  await build({
    configFile: fileURLToPath(new URL('../backoffice/vite.config.ts', import.meta.url)),
    root: fileURLToPath(new URL('backoffice', import.meta.url)),
    build: { outDir: outputDirectory, sourcemap: true },
    logLevel: 'error',
  });
}

/** Builds the page's development entry on its first request, and serves it as production does. */
export function createDevPageRouter(): Router {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'timio-backoffice-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

  let pageBuild: Promise<void> | undefined;
  return Router()
    .get(pagePathPattern, async (_request, _response, next) => {
      await (pageBuild ??= buildPage(outputDirectory));
      next();
    })
    .use(createPageRouter(outputDirectory));
}

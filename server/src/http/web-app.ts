import { existsSync } from 'node:fs';
import { join } from 'node:path';

import serveFiles from '@fastify/static';
import type { FastifyRequest } from 'fastify';

import type { Api } from './api';
import { httpRefusal } from './errors';

const HASHED_FILES = /^\/(_expo|assets)\//;

export function hasWebApp(webDir: string): boolean {
  return existsSync(join(webDir, 'index.html'));
}

/** Only a page load gets the app. A missing script must be a 404, or the browser would keep HTML as it. */
function isNavigation({ method, url, headers }: FastifyRequest): boolean {
  const wantsPage = ['GET', 'HEAD'].includes(method) && (headers.accept ?? '').includes('text/html');
  return wantsPage && !HASHED_FILES.test(url) && !url.startsWith('/api/');
}

export async function serveWebApp(app: Api, webDir: string): Promise<void> {
  const isBuilt = hasWebApp(webDir);
  if (isBuilt) {
    await app.register(serveFiles, {
      root: webDir,
      cacheControl: false,
      preCompressed: true,
      setHeaders: (reply, file) => {
        const isHashed = HASHED_FILES.test(file.slice(webDir.length).replaceAll('\\', '/'));
        reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) =>
    isBuilt && isNavigation(request) ? reply.sendFile('index.html') : reply.send(httpRefusal(404)),
  );
}

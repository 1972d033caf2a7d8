import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { CALLBACK_PATH } from '../../shared/api/oauth';
import { sendNotFound } from './failures';
import { WEB_APP_POLICY } from './webPolicy';

const NOT_A_SCREEN = /^\/(auth|sync|account|health|_expo|assets)(\/|$)|\.\w+$/;

function opensAScreen({ method, url, headers }: FastifyRequest): boolean {
  const isNavigation = ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');
  return isNavigation === true && !NOT_A_SCREEN.test(url.replace(/\?.*/, ''));
}

/** The web build of the app. */
export async function webRoutes(app: FastifyInstance, options: { webDir: string }): Promise<void> {
  const root = path.resolve(options.webDir);
  const hashedFiles = path.join(root, '_expo', 'static', path.sep);

  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    // Both come from a file's date and size. npm gives every packed file the same date, so an
    // upgraded index.html would pass for the old one.
    etag: false,
    lastModified: false,
    setHeaders(response, file) {
      const isHashed = file.startsWith(hashedFiles);
      response.setHeader('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
      response.setHeader('content-security-policy', WEB_APP_POLICY);
    },
  });

  // A page of its own, so that the sign-in popup starts no second app.
  app.get(`/${CALLBACK_PATH}`, (_request, reply) => reply.sendFile('auth-callback.html'));

  app.setNotFoundHandler((request, reply) => {
    if (opensAScreen(request)) reply.sendFile('index.html');
    else sendNotFound(request, reply);
  });
}

/// <reference lib="webworker" />
import { cacheNames, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { LANGUAGE_PARAMETER } from '../../../../shared/languageTags';
import type { ReminderTap } from '../../reminders/notifier';
import { addressOfTap, type TapMessage } from '../../reminders/webTap';

declare const self: ServiceWorkerGlobalScope;
// The web build fills in these.
declare const BUILD_FILES: PrecacheEntry[];
declare const LANGUAGE_FILES: Record<string, PrecacheEntry[]>;
declare const BUILD_ID: string;

const CACHE_PREFIX = 'impulse-spending-pause';
const SERVER_PATHS = /^\/(auth|sync|account|health)([/?]|$)/;
const HASHED_FILES = /^\/(_expo\/static|assets)\//;

const openWindows = (): Promise<readonly WindowClient[]> =>
  self.clients.matchAll({ type: 'window', includeUncontrolled: true });

/** Only when the app opens with no other window, as an open one may be running an older build. */
async function dropOtherBuilds({ resultingClientId }: FetchEvent): Promise<void> {
  const [names, windows] = await Promise.all([caches.keys(), openWindows()]);
  if (self.registration.installing || windows.some(({ id }) => id !== resultingClientId)) return;
  const others = names.filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== cacheNames.precache
  );
  await Promise.all(others.map((name) => caches.delete(name)));
}

async function passToApp(tap: ReminderTap): Promise<void> {
  const app = (await openWindows()).find(({ url }) => !SERVER_PATHS.test(new URL(url).pathname));
  if (app) {
    app.postMessage({ tap } satisfies TapMessage);
    await app.focus();
  } else {
    await self.clients.openWindow(addressOfTap(tap));
  }
}

// A new build takes over at once, so the next load gets it even if the tab is never closed. Each
// build has a cache of its own, where a page that is still open finds the chunks it has yet to load.
setCacheNameDetails({ prefix: CACHE_PREFIX, suffix: BUILD_ID });
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(dropOtherBuilds(event));
});

// A worker that was registered with no language is that of an app in English.
const language = new URLSearchParams(self.location.search).get(LANGUAGE_PARAMETER) ?? 'en';
precacheAndRoute([...BUILD_FILES, ...(LANGUAGE_FILES[language] ?? [])]);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PATHS] })
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && HASHED_FILES.test(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreSearch: true })) ?? fetch(request)
);

self.addEventListener('notificationclick', (event) => {
  const { notification, action } = event;
  notification.close();
  event.waitUntil(passToApp({ id: notification.tag, basis: notification.data?.basis, action }));
});

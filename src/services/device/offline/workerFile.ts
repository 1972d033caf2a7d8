/** At the root of the web build, so that it controls every screen's address. */
export const WORKER_FILE = 'service-worker.js';

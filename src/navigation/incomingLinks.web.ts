/** In a browser, a share and the shortcut are ordinary addresses: see manifest.webmanifest. */
export const incomingLinks = {};

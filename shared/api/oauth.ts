export const CLIENT_ID = 'impulse-spending-pause';
export const LINK_SCHEME = 'impulse-spending-pause';
/** Where sign-in returns: on the web under the app's origin, on phones under the link scheme. */
export const CALLBACK_PATH = 'auth/callback';

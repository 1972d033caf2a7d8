import type { OpenSignInPopup } from './signInPopup';

/** A phone shows the page in the system's own browser session. */
export const openSignInPopup: OpenSignInPopup = () => null;

import type { OpenSignInPopup } from './signInPopup';

/** Opens it blank, to be sent to the page once the sign-in code has loaded. */
export const openSignInPopup: OpenSignInPopup = () => {
  if (!window.isSecureContext) return 'needsHttps';
  return window.open('', '_blank', 'popup,width=500,height=700') ?? 'popupBlocked';
};

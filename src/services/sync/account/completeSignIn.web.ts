// The whole script of the page that the sign-in popup lands on. The app then closes the popup.
import { SIGN_IN_CHANNEL } from './signInChannel';

new BroadcastChannel(SIGN_IN_CHANNEL).postMessage(window.location.href);

/** The broadcast channel on which the page that the popup lands on reports its address. */
export const SIGN_IN_CHANNEL = 'sign-in';

export interface SignInPopup {
  location: { href: string };
  readonly closed: boolean;
  close(): void;
}

export type SignInObstacle = 'popupBlocked' | 'needsHttps';

/** Call it in the tap itself: Safari allows no popup after an `await`. Null where none is needed. */
export type OpenSignInPopup = () => SignInPopup | SignInObstacle | null;

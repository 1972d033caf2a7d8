/** How the service worker tells an open page that a reminder was tapped. */
export interface TapMessage {
  tappedUrgeId: string;
}

/** Carries the urge's id when the tap has to open a new page. */
export const TAP_PARAMETER = 'reminder';

/** Only a browser has a page to reload or close. */
export function useLeavePageWarning(_hasUnsavedWork: boolean): void {}

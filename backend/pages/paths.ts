export const PATHS = {
  signIn: '/auth/authorize',
  recovery: '/auth/recover',
  account: '/auth/account',
  continue: '/auth/continue',
} as const;

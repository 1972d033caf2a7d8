export const PATHS = {
  signIn: '/auth/authorize',
  recovery: '/auth/recover',
  account: '/auth/account',
  manage: '/auth/manage',
  continue: '/auth/continue',
} as const;

/** For the files in public/, which the web build fills in. The app itself loads none of it. */
export const webPages = {
  shortName: 'Pause',
  description: 'Park the urge to buy, wait it out, then let it go or buy it without guilt.',
  needsScript: 'Impulse Spending Pause needs JavaScript.',
  signIn: {
    title: 'Signing in to Impulse Spending Pause',
    heading: 'Back to the app',
    help: 'If this window stays open, you can close it.',
    link: 'Open Impulse Spending Pause',
  },
} as const;

/** Pages outside the app. The app's bundles carry none of this. */
export const pages = {
  /** The web app's manifest, and the window that a sign-in returns to. */
  web: {
    shortName: 'Pause',
    description: 'Park the urge to buy, wait it out, then let it go or buy it without guilt.',
    returning: {
      title: 'Signing in to Impulse Spending Pause',
      heading: 'Back to the app',
      help: 'If this window stays open, you can close it.',
      link: 'Open Impulse Spending Pause',
    },
  },
  fields: {
    email: 'Email',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint: 'At least {{shortest}} characters.',
    recoveryCode: 'Recovery code',
  },
  common: {
    continue: 'Continue',
    tryAgain: 'Try again',
    backToSignIn: 'Back to sign in',
    forgotPassword: 'Forgot your password?',
  },
  signIn: {
    title: 'Back up your progress',
    intro:
      'Sign in, or create an account, to keep your urges and streaks safe on all your devices.',
    introClosed:
      'Sign in to keep your urges and streaks safe on all your devices. Sign-up is closed here.',
    passwordHint: 'New here? Choose at least {{shortest}} characters.',
    submit: 'Sign in',
    create: 'Create account',
    manage: 'Manage your account or a lost device',
    emailUse: 'Your email only names your account. Nothing is ever sent to it.',
  },
  recovery: {
    title: 'Reset your password',
    intro: 'Use the recovery code you saved when you created your account.',
    submit: 'Reset password',
    noCode:
      'No code? What is on your device is safe. Create an account with another email, and back up to that.',
  },
  account: {
    title: 'Manage your account',
    intro: 'See your devices, sign one out, or change your password or recovery code.',
  },
  manage: {
    title: 'Your account',
    devices: 'Devices',
    devicesHelp:
      'The backup has what each device had sent when it was last seen. A signed-out device keeps its own data, but cannot reach your backup.',
    noDevices: 'No device is signed in.',
    oldApp:
      'An old version of the app: changes made there can be replaced without notice, and it can send data from before “Delete all data”. Update it.',
    unnamedDevice: 'Unnamed device',
    browserOn: '{{browser}} on {{system}}',
    appOn: 'The app on {{system}}',
    // {{ago}} is a whole phrase, such as "3 days ago".
    lastSeen: 'Last seen {{ago}}',
    lastSeenLately: 'Last seen within the last hour',
    signedIn: 'Signed in {{ago}}',
    signedInLately: 'Signed in within the last hour',
    signOut: 'Sign out',
    signOutOthers: 'Sign out other devices',
    signOutAll: 'Sign out all devices',
    deviceSignedOut: 'That device is signed out.',
    passwordHelp: 'Your devices will ask for the new one.',
    changePassword: 'Change password',
    recoveryCodeHelp: 'A new code replaces the one you have.',
    replaceCode: 'Get a new recovery code',
    continue: 'Continue to the app',
  },
  done: {
    created: {
      title: 'Save your recovery code',
      text: 'Your account is ready. If you forget your password, this code is the only way back in.',
    },
    recovered: {
      title: 'Save your new recovery code',
      text: 'Your password is changed, and your devices will ask for it. The old code is used up.',
    },
    codeReplaced: {
      title: 'Save your new recovery code',
      text: 'The old code no longer works. If you forget your password, this one gets you back in.',
    },
    passwordChanged: {
      title: 'Password changed',
      text: 'Your devices will ask for the new one. Your recovery code is the same.',
    },
    signedOut: {
      title: 'Devices signed out',
      text: 'No device can reach your backup until it signs in with your password.',
    },
    keepCode:
      'It is for {{email}}, and is not shown again once you leave this page. Write it down, or keep it in a password manager.',
    closePage: 'You can close this page and go back to the app.',
  },
  problem: {
    badLink: {
      title: 'This link can’t sign you in',
      text: 'Close this page, and choose Sign in from Settings in the app.',
    },
    expiredForm: {
      title: 'That page had expired',
      text: 'Nothing was changed. If this happens again, allow cookies for this site.',
    },
    expiredTicket: {
      title: 'Sign in to finish',
      text: 'That page had expired, but your changes are saved.',
    },
    other: { title: 'That didn’t go through', text: 'What is on your device is safe.' },
  },
  formProblem: {
    emailRequired: 'Enter your email.',
    notAnEmail: 'Enter an email like name@example.com.',
    emailTaken: 'This email already has an account. Choose Sign in instead.',
    passwordRequired: 'Enter your password.',
    newPasswordRequired: 'Choose a password.',
    passwordTooShort: 'Use at least {{shortest}} characters.',
    passwordTooLong: 'Use at most {{longest}} characters.',
    wrongPassword: 'That email and password don’t match an account.',
    codeRequired: 'Enter your recovery code.',
    wrongCode: 'That email and recovery code don’t match an account.',
    signUpClosed: 'This server takes no new accounts.',
    noIntent: 'Choose one of the buttons below.',
    overtaken: 'The account was changed elsewhere just now. Try again.',
    sessionEnded: 'That page had expired. Enter your password to open it again.',
    tooManyTries_one: 'Too many tries. Try again in {{count}} minute.',
    tooManyTries_other: 'Too many tries. Try again in {{count}} minutes.',
    tooManySignUps_one:
      'Too many accounts have been created from this network. Try again in {{count}} minute.',
    tooManySignUps_other:
      'Too many accounts have been created from this network. Try again in {{count}} minutes.',
  },
} as const;

export const backup = {
  deleteAll: {
    title: 'Delete all data?',
    body: 'Every urge, category and setting on this device is erased for good. Pro stays.',
    bodySignedIn:
      'Every urge, category and setting is erased for good: here, in your backup and on your other devices. Pro stays.',
    word: 'DELETE',
    label: 'Type DELETE to confirm',
    mismatch: 'Type DELETE in capital letters.',
    confirm: 'Delete everything',
  },
  backup: {
    title: 'Backup',
    signIn: 'Sign in',
    signInHelp: 'Keep a copy in the cloud and use it on your other devices.',
    signInAgain:
      'Sign in again to carry on backing up. Nothing on this device is lost. If the account has been deleted, sign out in Settings.',
    signInToDelete: 'Sign in again so that the app can reach your cloud copy.',
    notStarted: 'Backup starts when you tap Sync now',
    signInFailed: 'Sign-in did not finish. Check your connection and try again.',
    signOut: 'Sign out',
    signOutHelp: 'Your data stays on this device.',
    syncNow: 'Sync now',
    manage: 'Password and devices',
    manageHelp: 'Change your password, or sign out a lost phone.',
    off: 'Backup is off',
    needsPro: 'Backup is paused without Pro',
    syncing: 'Syncing…',
    uploading: 'Backing up {{done}} of {{total}}…',
    downloading: 'Restoring… {{done}} so far',
    error: 'Backup paused. Will retry',
    lastBackup: 'Backed up {{time}}',
    never: 'Not backed up yet',
    waiting_one: '{{count}} change waiting',
    waiting_other: '{{count}} changes waiting',
    wipeWaiting: 'Your cloud copy will be deleted as soon as the server can be reached.',
    deleteAccount: 'Delete account',
    deleteAccountSignedOut: 'Have a backup account? You can remove it without Pro.',
    deleteAccountTitle: 'Delete your account?',
    deleteAccountBody:
      '{{email}} and its cloud copy are removed for good. The data on this device stays.',
    deletion: {
      deleted: 'Your account and its cloud copy are gone.',
      failed: 'The server could not be reached, so your account is still there. Try again later.',
      needsSignIn: 'Sign in again first, then delete the account.',
    },
    question: {
      title: 'This is a different account',
      body: 'The data on this device belongs to {{previousEmail}}. What should happen to it in {{email}}?',
      add: 'Add it to this account',
      replace: 'Replace it with this account’s backup',
      replaceHelp: 'Anything here that was never backed up is erased.',
    },
    notice: {
      replacedKept: 'You let {{name}} go here, but a later change on another device replaced that.',
      replacedBought:
        'You bought {{name}} here, but a later change on another device replaced that.',
      putBack: 'Put my decision back',
      wipedElsewhere:
        '“Delete all data” was used on another device, so that data is gone here too.',
      rejected_one: 'The backup did not accept {{count}} record. It is safe on this device.',
      rejected_other: 'The backup did not accept {{count}} records. They are safe on this device.',
      unreadable_one: '{{count}} record in your backup could not be read. It has been set aside.',
      unreadable_other:
        '{{count}} records in your backup could not be read. They have been set aside.',
    },
  },
} as const;

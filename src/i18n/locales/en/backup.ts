export const backup = {
  deleteAll: {
    title: 'Delete all data?',
    body: 'Every urge, category and setting on this device is erased for good. Pro stays.',
    bodySignedIn:
      'Every urge, category and setting is erased for good: here, in the backup of {{email}}, and on its other devices when they next sync. A device with changes that were never backed up asks first. Pro stays.',
    bodySignedOut:
      'Every urge, category and setting on this device is erased for good. Pro stays. You are signed out, so the cloud copy in {{email}} and your other devices keep theirs.',
    reachCloud: 'Sign in to delete the cloud copy too',
    word: 'DELETE',
    label: 'Type {{word}} to confirm',
    mismatch: 'Type {{word}} in capital letters.',
    confirm: 'Delete everything',
  },
  backup: {
    title: 'Backup',
    signIn: 'Sign in',
    signInHelp: 'Keep a copy in the cloud and use it on your other devices.',
    signInAgain: 'Sign in again to carry on backing up. Nothing on this device is lost.',
    signInToDelete: 'Sign in again so that the app can reach your cloud copy.',
    notStarted: 'Backup starts when you tap Sync now',
    signInProblem: {
      failed: 'Sign-in did not finish. Check your connection and try again.',
      popupBlocked:
        'The browser blocked the sign-in window. Allow pop-ups for this site and try again.',
      needsHttps: 'Sign-in needs HTTPS. Open the app at an https:// address to use backup.',
    },
    signOut: 'Sign out',
    signOutHelp: 'Your data stays on this device.',
    signOutTitle: 'Sign out now?',
    signOutWaiting_one:
      '{{count}} change is not in your backup yet. It stays on this device, and reaches the backup and your other devices only when you sign in here again.',
    signOutWaiting_other:
      '{{count}} changes are not in your backup yet. They stay on this device, and reach the backup and your other devices only when you sign in here again.',
    signOutAnyway: 'Sign out anyway',
    syncNow: 'Sync now',
    manage: 'Password and devices',
    manageHelp: 'Change or reset your password, or sign out a lost phone.',
    off: 'Backup is off',
    needsPro: 'Backup is paused without Pro',
    needsAnswer: 'Backup is waiting for your answer',
    syncing: 'Syncing…',
    uploading: 'Backing up {{done}} of {{total}}…',
    downloading: 'Restoring… {{done}} so far',
    error: 'Backup paused. Will retry',
    lastBackup: 'Backed up {{time}}',
    never: 'Not backed up yet',
    waiting_one: '{{count}} change waiting',
    waiting_other: '{{count}} changes waiting',
    attention: {
      restoreUnfinished:
        'Your backup has not finished restoring, so urges may be missing and totals may be too low.',
      overdue_one: '{{count}} change has been waiting to be backed up since {{date}}.',
      overdue_other: '{{count}} changes are waiting to be backed up, some since {{date}}.',
      tryAgain: 'Try again',
    },
    queuedWipe: {
      thisAccount:
        '“Delete all data” has not reached your cloud copy yet. It will once the server can be reached.',
      earlierAccount:
        '“Delete all data” has not reached the cloud copy of an account that you signed out of. If that lasts, sign in to that account to finish.',
      needsSignIn:
        '“Delete all data” has not reached your cloud copy yet. Sign in again to finish.',
      confirm:
        '“Delete all data” was used on this device on {{date}}, under an earlier sign-in. Erase your backup and your other devices too? What is on this device now stays.',
      erase: 'Erase the backup too',
      keep: 'Keep the cloud copy',
    },
    counts: 'Urges and categories: {{onDevice}} on this device, {{inBackup}} in the backup.',
    unsentAtWipe: {
      question_one:
        '“Delete all data” was used on your account, but {{count}} urge or category here may never have reached the backup. Erase it too?',
      question_other:
        '“Delete all data” was used on your account, but {{count}} urges and categories here may never have reached the backup. Erase them too?',
      others: 'Other urges and categories here, which stay either way: {{others}}.',
      keep_one: 'Keep it',
      keep_other: 'Keep them',
      erase_one: 'Erase it too',
      erase_other: 'Erase them too',
    },
    deleteAccount: 'Delete account',
    deleteAccountSignedOut: 'Have a backup account? You can remove it without Pro.',
    deleteAccountTitle: 'Delete your account?',
    deleteAccountBody:
      '{{email}} and its cloud copy are removed for good. This device and your other devices are signed out, and keep the data that they have.',
    deletion: {
      deleted: 'Your account and its cloud copy are gone.',
      stillThere: 'That did not go through, and your account is still there. You can try again.',
      unknown:
        'The server did not answer, so it is not known whether the account was deleted. Trying again is safe.',
      needsSignIn: 'This device has been signed out. Sign in again to delete the account.',
    },
    question: {
      title: 'This is a different account',
      body: 'The data on this device belongs to {{previousEmail}}. What should happen to it in {{email}}? The backup of {{previousEmail}} stays as it is.',
      unsent_one: '{{count}} change here has not reached {{previousEmail}}, and then never will.',
      unsent_other:
        '{{count}} changes here have not reached {{previousEmail}}, and then never will.',
      add: 'Add it to this account',
      replace: 'Replace it with this account’s backup',
      replaceHelp: 'Replacing erases everything that is on this device now.',
    },
    lost: {
      kept: 'You let {{name}} go on one device, but a newer change on another replaced that.',
      bought: 'You bought {{name}} on one device, but a newer change on another replaced that.',
      changed: 'You changed {{name}} on one device, but a newer change on another replaced that.',
      settings: 'Settings that you chose on one device were replaced by those from another.',
      keptThenDeleted: 'You let {{name}} go on one device, but it was deleted on another.',
      boughtThenDeleted: 'You bought {{name}} on one device, but it was deleted on another.',
      changedThenDeleted: 'You changed {{name}} on one device, but it was deleted on another.',
      name: 'Your name for it: {{value}}',
      note: 'Your note: {{value}}',
      price: 'Your price: {{value}}',
      currency: 'Your currency: {{value}}',
      theme: 'Your theme: {{value}}',
      putBack: 'Put it back',
      more_one: '{{count}} more change was replaced. It shows once you have dealt with these.',
      more_other: '{{count}} more changes were replaced. They show as you deal with these.',
    },
    notice: {
      wipedElsewhere:
        '“Delete all data” was used on your account, so what was in the backup is erased here too.',
      sparedByWipe:
        'Another device backed up some data that “Delete all data” did not cover, so it has not been erased. To erase it, use “Delete all data” again while signed in to that account.',
      joinedBackup:
        'When you signed in, your backup dated from {{date}}. Anything done later on another device arrives only if that device syncs.',
      serverRestored:
        'On {{date}} the backup server was put back from an earlier copy. Each of your devices sends what is missing once it signs in. Changes that no device has any more may be undone, deletions too.',
      oldAppSeen:
        'An old version of the app also uses this backup. Changes made there can be replaced without notice, and it can send data from before “Delete all data”. Update the app on that device.',
      accountDeleted:
        'Your backup account has been deleted, so this device is signed out. Its data is still here.',
      accountWipedAndDeleted:
        'All data was deleted on another device, and then the account. This device has followed, and is signed out.',
      rejected_one: 'The backup did not accept {{count}} record. It is safe on this device.',
      rejected_other: 'The backup did not accept {{count}} records. They are safe on this device.',
      unreadable_one: '{{count}} record in your backup could not be read. It has been set aside.',
      unreadable_other:
        '{{count}} records in your backup could not be read. They have been set aside.',
    },
  },
} as const;

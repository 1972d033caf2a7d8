export const storage = {
  storage: {
    unsaved:
      'Your latest changes are not saved yet, because this device is out of room or busy. Keep the app open and free some space; they will save by themselves.',
    damaged: 'Some stored data was damaged or missing. Everything that could be read is here.',
    lost: {
      urge: 'Urges may be missing, so your kept total and streaks may be off.',
      category: 'Categories may be missing. Their urges show as Uncategorised.',
      settings: 'Your settings may have been reset. Check your currency in Settings.',
      document: 'You may have been signed out of backup, or lost an unfinished form.',
      other: 'Nothing seems to be lost, but check your latest changes.',
    },
    offlineNeedsHttps:
      'Your data is kept in this browser, but the app cannot open offline at this address. That needs HTTPS.',
    unreadable: 'Your data could not be opened',
    unreadableHelp: 'Nothing has been changed. Try again, or restart the device.',
    newerFormat: 'Your data is from a newer version',
    newerFormatHelp: 'It has been left untouched. Update or reload the app to open it.',
  },
} as const;

export const storage = {
  storage: {
    unsaved:
      'Your latest changes are not saved yet, because this device is out of room or busy. Keep the app open and free some space; they will save by themselves.',
    damaged:
      'Some stored data was damaged and could not be read. Everything else is here, and the damaged part has been set aside.',
    unreadable: 'Your data could not be opened',
    unreadableHelp: 'Nothing has been changed. Try again, or restart the device.',
    newerFormat: 'Your data is from a newer version',
    newerFormatHelp: 'It has been left untouched. Update or reload the app to open it.',
  },
} as const;

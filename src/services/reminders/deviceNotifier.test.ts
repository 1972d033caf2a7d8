import { AndroidImportance, type Notification } from 'expo-notifications';
import { Platform } from 'react-native';

import { phone, resetPhone, tapReminder } from './__fixtures__/phoneNotifications';
import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('./__fixtures__/phoneNotifications').notificationFunctions,
}));

const NOW = Date.parse('2027-03-01T12:00:00.100Z');
const sneakers = { urgeId: 'urge-1', urgeName: 'Sneakers', at: NOW + 72 * 3_600_000 };

const launch = () =>
  createDeviceNotifier({
    channelName: 'Reminders',
    title: 'Ready to decide',
    body: (name) => `${name} is ready.`,
  });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetPhone();
});

describe('permission', () => {
  it('is undecided on a new install, and looking does not prompt', async () => {
    expect(await launch().permission()).toBe('undecided');
    expect(await launch().permission()).toBe('undecided');
    expect(phone.prompts).toBe(0);
  });

  it('is granted by the prompt', async () => {
    expect(await launch().requestPermission()).toBe('granted');
    expect(phone.prompts).toBe(1);
  });

  it('is denied after one refusal, also after a restart, until system settings allow it', async () => {
    phone.allows = false;
    expect(await launch().requestPermission()).toBe('denied');
    expect(await launch().permission()).toBe('denied');
    phone.granted = true;
    expect(await launch().permission()).toBe('granted');
  });

  if (Platform.OS === 'android') {
    it('is denied when the user turns off only the channel', async () => {
      await launch().requestPermission();
      for (const channel of phone.channels.values()) channel.importance = AndroidImportance.NONE;
      expect(await launch().permission()).toBe('denied');
    });
  }
});

describe('scheduling', () => {
  it('gives a reminder back exactly after a restart', async () => {
    await launch().schedule(sneakers);
    expect(await launch().scheduled()).toEqual([sneakers]);
    expect(phone.pending.get('urge-1')?.content).toMatchObject({
      title: 'Ready to decide',
      body: 'Sneakers is ready.',
    });
  });

  it('never fires before the urge is ready, even within the current second', async () => {
    await launch().schedule({ ...sneakers, at: NOW + 300 });
    expect(phone.pending.get('urge-1')?.firesAt).toBe(Date.parse('2027-03-01T12:00:01Z'));
  });

  it('replaces and cancels by urge', async () => {
    const notifier = launch();
    const boots = { ...sneakers, urgeName: 'Boots', at: sneakers.at + 1 };
    await notifier.schedule(sneakers);
    await notifier.schedule({ ...sneakers, urgeId: 'urge-2' });
    await notifier.schedule(boots);
    await notifier.cancel('urge-2');
    expect(await notifier.scheduled()).toEqual([boots]);
  });

  it('shows a reminder while the app is open', async () => {
    launch();
    expect(await phone.handler?.handleNotification({} as Notification)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('dismisses what was shown and keeps what is to come', async () => {
    const notifier = launch();
    await notifier.schedule(sneakers);
    phone.shown = ['urge-0'];
    await notifier.dismissShown();
    expect(phone.shown).toEqual([]);
    expect(await notifier.scheduled()).toEqual([sneakers]);
  });
});

describe('taps', () => {
  it('reports the tap that launched the app once', () => {
    const announce = tapReminder('urge-1');
    const listener = jest.fn();
    const notifier = launch();
    const stop = notifier.onTap(listener);
    announce();
    stop();
    notifier.onTap(listener);
    expect(listener.mock.calls).toEqual([['urge-1']]);
  });

  it('reports taps until stopped', () => {
    const listener = jest.fn();
    const stop = launch().onTap(listener);
    tapReminder('urge-1')();
    tapReminder('urge-2')();
    stop();
    tapReminder('urge-3')();
    expect(listener.mock.calls).toEqual([['urge-1'], ['urge-2']]);
  });
});

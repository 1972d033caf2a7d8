import { Platform } from 'react-native';

import { createFormats } from '../../domain/formats';
import { IMPORTANCE, OPEN_APP } from './__fixtures__/notificationSystem';
import { phone, resetPhone, tapReminder } from './__fixtures__/phoneNotifications';
import { createDeviceNotifier } from './deviceNotifier';
import { reminderWords } from './reminderWords';

jest.mock('expo-notifications', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('./__fixtures__/phoneNotifications').notificationFunctions,
}));

const NOW = Date.parse('2027-03-01T12:00:00.100Z');
const stamp = { id: 'urge-1', at: NOW + 60_000, isSilent: false, basis: 'revision 1' };
const subject = { kind: 'urge', name: 'Sneakers', price: { minor: 8999, currency: 'USD' } };
const sneakers = { ...stamp, subject };

const formats = createFormats({ languageTag: 'en-US', decimalMark: '.', weekStartsOn: 0 });
const launch = () => createDeviceNotifier(reminderWords(formats));

async function deliver(...reminders) {
  const notifier = launch();
  await notifier.requestPermission();
  for (const reminder of reminders) await notifier.schedule(reminder);
  await jest.advanceTimersByTimeAsync(61_000);
  return [...phone.system.shown.values()];
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetPhone();
});

describe('permission', () => {
  it('is undecided on a new install, and looking does not prompt', async () => {
    expect(await launch().permission()).toBe('undecided');
    expect(await launch().permission()).toBe('undecided');
    expect(phone.system.prompts).toBe(0);
  });

  it('is granted by the prompt', async () => {
    expect(await launch().requestPermission()).toBe('granted');
    expect(phone.system.prompts).toBe(1);
  });

  it('is denied after one refusal, also after a restart, until system settings allow it', async () => {
    phone.system.allows = false;
    expect(await launch().requestPermission()).toBe('denied');
    expect(await launch().permission()).toBe('denied');
    phone.system.isGranted = true;
    expect(await launch().permission()).toBe('granted');
  });

  if (Platform.OS === 'android') {
    it.each([
      ['reminders', 'denied'],
      ['silent-reminders', 'silentDenied'],
    ])('with only the channel %s turned off, is %s', async (channel, permission) => {
      await launch().requestPermission();
      phone.system.channels.get(channel).importance = IMPORTANCE.none;
      expect(await launch().requestPermission()).toBe(permission);
    });
  }
});

describe('scheduling', () => {
  it('gives a reminder back exactly after a restart', async () => {
    await launch().schedule(sneakers);
    expect(await launch().scheduled()).toEqual([stamp]);
  });

  it('never fires before the urge is ready, even within the current second', async () => {
    await launch().schedule({ ...sneakers, at: NOW + 300 });
    expect(phone.system.pending.get('urge-1').trigger.timestamp).toBe(NOW + 900);
  });

  it('replaces and cancels by id', async () => {
    const notifier = launch();
    await notifier.schedule(sneakers);
    await notifier.schedule({ ...sneakers, id: 'urge-2' });
    await notifier.schedule({ ...sneakers, isSilent: true });
    await notifier.cancel('urge-2');
    expect(await notifier.scheduled()).toEqual([{ ...stamp, isSilent: true }]);
  });
});

describe('showing', () => {
  it('names the urge and its price, with two buttons; the weekly one has none', async () => {
    const weekly = { ...stamp, id: 'weekly/1', subject: { kind: 'weekly', readyCount: 3 } };
    const [one, summary] = await deliver(sneakers, weekly);
    expect(one.content.body).toBe(
      'The wait for Sneakers ($89.99) is over. Decide whenever you like.'
    );
    expect(one.buttons.map(({ buttonTitle }) => buttonTitle)).toEqual(['Let it go', 'Wait again']);
    expect([summary.content.title, summary.buttons]).toEqual(['3 urges are ready', []]);
  });

  it.each([true, false])('a silent one stays quiet and dark; app in front: %s', async (inFront) => {
    phone.isInFront = inFront;
    expect(await deliver(sneakers, { ...sneakers, id: 'urge-2', isSilent: true })).toMatchObject([
      { sounded: true, litScreen: true },
      { sounded: false, litScreen: false },
    ]);
  });

  it('lists only its own, those of version 1.0 included, and dismisses one', async () => {
    const ids = ['urge-1', 'urge-2', 'urge-3', 'urge-4'];
    const [first] = await deliver(...ids.map((id) => ({ ...sneakers, id })));
    first.content.data = { urgeName: 'Sneakers', at: stamp.at };
    const notifier = launch();
    expect(await notifier.shown()).toMatchObject(ids.map((id) => ({ id, at: stamp.at })));
    await notifier.dismiss('urge-2');
    expect([...phone.system.shown.keys()]).toEqual(['urge-1', 'urge-3', 'urge-4']);
  });
});

describe('taps', () => {
  it('reports the tap that launched the app once', async () => {
    await deliver(sneakers);
    const announce = tapReminder('urge-1');
    const listener = jest.fn();
    const notifier = launch();
    const stop = notifier.onTap(listener);
    announce();
    stop();
    notifier.onTap(listener);
    expect(listener.mock.calls).toEqual([[{ id: 'urge-1', basis: stamp.basis, action: OPEN_APP }]]);
  });

  it('reports each button, which opens the app, until stopped', async () => {
    await deliver(...['urge-1', 'urge-2', 'urge-3'].map((id) => ({ ...sneakers, id })));
    const listener = jest.fn();
    const stop = launch().onTap(listener);
    tapReminder('urge-1', 'Let it go')();
    tapReminder('urge-2', 'Wait again')();
    stop();
    tapReminder('urge-3')();
    expect(listener.mock.calls.flat()).toMatchObject([
      { id: 'urge-1', action: 'letGo' },
      { id: 'urge-2', action: 'waitAgain' },
    ]);
  });
});

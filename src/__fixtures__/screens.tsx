import { act, fireEvent, render, screen } from '@testing-library/react-native';

import * as screens from '../navigation/lazyScreens';
import { Root } from '../navigation/Root';
import { diskWith, type Contents } from './records';
import { TestDevice } from './testDevice';

const loadScreens = async () => screens;

/** Lets timers and storage run: long enough for a tap to be a new gesture and the shared clock to tick. */
export const pause = (milliseconds = 1_000) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

export function onFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
}

/** Draws the whole app on a device, as a launch does. */
export async function openApp<Device extends TestDevice>(device: Device) {
  device.kill();
  device.app = device.build();
  render(<Root app={device.app} loadScreens={loadScreens} />);
  await pause(0);
  await pause();
  return device;
}

export async function reopenApp(device: TestDevice) {
  await screen.unmountAsync();
  await openApp(device);
}

export async function openAppWith(contents?: Contents, device = new TestDevice()) {
  if (contents) device.disk = await diskWith(contents);
  return openApp(device);
}

/** The screen in front is drawn last. */
export const control = (name: string | RegExp, role = 'button') =>
  screen.getAllByRole(role, { name }).at(-1)!;

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(control(name, role));
  await pause(0);
  await pause();
}

export const field = (label: string) => screen.getAllByLabelText(label).at(-1)!;

export async function type(label: string, text: string) {
  fireEvent.changeText(field(label), text);
  await pause(0);
}

export async function pickLength(days: number, hours: number) {
  for (const [label, index] of [
    ['Days', days],
    ['Hours', hours],
  ] as const) {
    fireEvent(screen.UNSAFE_getAllByProps({ 'aria-label': label })[0]!, 'valueChange', index);
    await pause(0);
  }
}

export async function parkThroughForm(name: string, price: string, category?: string) {
  await tap('Park an urge');
  await type('Name', name);
  await type('Price', price);
  if (category) await tap(category, 'radio');
  await tap('Save');
}

export const byId = (testID: string) => screen.getByTestId(testID, { includeHiddenElements: true });

import { diskWith, type Contents } from './records';
import { TestDevice } from './testDevice';

/** Gives a test file a way to launch devices, and switches them off after each test. */
export function trackDevices() {
  const devices: TestDevice[] = [];
  afterEach(() => devices.splice(0).forEach((device) => device.kill()));
  return async function launchWith(contents?: Contents, prepare?: (device: TestDevice) => void) {
    const device = new TestDevice();
    devices.push(device);
    if (contents) device.disk = await diskWith(contents);
    prepare?.(device);
    await device.launch();
    return device;
  };
}

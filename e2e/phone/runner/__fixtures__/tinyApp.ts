import { Script } from 'node:vm';

import { DEVICES, type DeviceName } from '../devices';
import { PhoneDriver } from '../driver';

type Tree = [name: string, props: object, ...children: Tree[]];

export const box = (props: object, ...children: Tree[]): Tree => ['RCTView', props, ...children];
export const text = (words: string, props = {}): Tree => [
  'RCTText',
  { fontSize: 16, ...props },
  ['RCTRawText', { text: words }],
];
export const button = (accessibilityLabel: string, props = {}): Tree =>
  box({ role: 'button', accessible: true, accessibilityLabel, height: 48, ...props });
export const scroller = (props: object, ...children: Tree[]): Tree => [
  'RCTScrollView',
  { flex: 1, overflow: 'scroll', ...props },
  box({}, ...children),
];
/** Fills the large iPhone's safe area. */
export const screen = (...children: Tree[]): Tree =>
  box({ flex: 1, paddingTop: 59, paddingBottom: 34 }, ...children);

/** Starts a bundle with no React in it, which shows `tree` and then runs `code`. */
export async function launchTinyApp(tree: Tree, code = '', device: DeviceName = 'ios-large') {
  const bundle = new Script(`
    var events = [], tag = 1, ui = nativeFabricUIManager;
    function build([name, props, ...children]) {
      const node = ui.createNode(++tag, name, 1, props, props.accessibilityLabel);
      for (const child of children) ui.appendChild(node, build(child));
      return node;
    }
    ui.registerEventHandler((name, type, event) => events.push({ name, type, at: Date.now(), ...event }));
    var __rctDeviceEventEmitter = { emit() {} };
    var RN$AppRegistry = {
      runApplication() {
        ui.completeRoot(1, [build(${JSON.stringify(tree)})]);
        setTimeout(() => { ${code} }, 0);
      },
    };`);
  const phone = new PhoneDriver(DEVICES[device], bundle);
  await phone.launch();
  return phone;
}

export async function faultsIn(tree: Tree, device?: DeviceName) {
  const phone = await launchTinyApp(tree, '', device);
  await phone.look('x');
  return [...phone.faults].map((fault) => fault.slice('x: '.length));
}

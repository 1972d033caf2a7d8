import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { stateOf } from '../stateOf';
import type { ViewKind } from '../views/view';
import type { AppProcess } from './appProcess';
import { ExpoEmitter } from './expoObjects';

/** By name. `null` is a module that code looks for, and that this system or build has not. */
type Modules = Record<string, object | null>;

/** What one library brings to the native side. Each file in modules/ exports one as `standIn`. */
export type StandIn = (app: AppProcess) => {
  turbo?: Modules;
  expo?: Modules;
  views?: Record<string, ViewKind>;
  globals?: object;
};

const FOLDER = path.join(__dirname, '..', 'modules');
/** Names that JavaScript and its tools try on any object. */
const PROBES = new Set(['then', 'toJSON', '$$typeof', '__esModule', 'default']);

/** Native methods whose effect cannot be seen here. */
export const ignoring = (names: string): Record<string, () => void> =>
  Object.fromEntries(names.split(' ').map((name) => [name, () => undefined]));

/** What `NativeEventEmitter` calls on a module that sends events. */
export const SENDS_EVENTS = ignoring('addListener removeListeners');

const expoModulesOf = stateOf<AppProcess, Record<string, ExpoEmitter | null>>(() => ({}));

export function emitFromExpo(app: AppProcess, module: string, event: string, value: unknown): void {
  app.after(0, () => expoModulesOf(app)[module]?.emit(event, value));
}

/** Reading a name that `known` lacks is a fault, even if the code then does without. */
function strict<Known extends object>(app: AppProcess, prefix: string, known: Known): Known {
  return new Proxy(known, {
    get(target, name) {
      if (typeof name === 'string' && !(name in target) && !PROBES.has(name)) {
        app.fault(`Unknown native module or member: ${prefix}${name}. Add it in runner/modules/.`);
      }
      return Reflect.get(target, name);
    },
  });
}

export function installNativeModules(app: AppProcess): void {
  const turboModules: Modules = {};
  const expoModules = expoModulesOf(app);
  for (const file of readdirSync(FOLDER)) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a new file needs no entry in a list
    const { standIn } = require(path.join(FOLDER, file)) as { standIn: StandIn };
    const { turbo = {}, expo = {}, views = {}, globals } = standIn(app);
    for (const [name, members] of Object.entries(turbo)) {
      turboModules[name] = members && strict(app, `${name}.`, members);
    }
    for (const [name, members] of Object.entries(expo)) {
      const module = Object.assign(new ExpoEmitter(), { __expo_module_name__: name }, members);
      expoModules[name] = members && strict(app, `${name}.`, module);
      // Expo looks here next for a module that it did not find.
      if (!members) turboModules[name] = null;
    }
    for (const [name, kind] of Object.entries(views)) app.views.kinds.set(name, kind);
    Object.assign(app.global, globals);
  }
  Object.assign(app.global, {
    nativeModuleProxy: strict(app, '', turboModules),
    expo: {
      modules: strict(app, '', expoModules),
      EventEmitter: ExpoEmitter,
      NativeModule: ExpoEmitter,
      SharedObject: ExpoEmitter,
      SharedRef: ExpoEmitter,
      uuidv4: randomUUID,
    },
  });
}

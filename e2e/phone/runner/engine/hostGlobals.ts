import type { AppProcess } from './appProcess';

const WARNING_LEVEL = 2;

/** What Hermes and React Native's host define before a bundle runs. */
export function installHostGlobals(app: AppProcess): void {
  const { global, phone } = app;

  // A format that names no locale takes the phone's, where Node's would take this computer's.
  for (const name of ['DateTimeFormat', 'NumberFormat', 'Collator'] as const) {
    const create = (format: new () => object, [locale, options]: unknown[]): object =>
      Reflect.construct(format, [locale ?? phone.settings.locale, options]);
    const withDefault = new Proxy(global.Intl[name], {
      construct: create,
      apply: (format, _this, args) => create(format, args),
    });
    Object.assign(global.Intl, { [name]: withDefault });
  }

  // React Native installs its own, which reports to `nativeLoggingHook`.
  Reflect.deleteProperty(global, 'console');
  Object.assign(global, {
    HermesInternal: { hasPromise: () => true, getRuntimeProperties: () => ({}) },
    TextEncoder: class extends TextEncoder {
      override encode(text?: string): Uint8Array<ArrayBuffer> {
        return new global.Uint8Array(super.encode(text));
      }
    },
    atob,
    btoa,
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    RN$handleException(error: unknown) {
      app.reportException(error);
      return true;
    },
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING_LEVEL) app.fault(`Warning: ${message.split('\n', 3).join('\n')}`);
      else if (message !== 'Running "main"') console.log(message);
    },
  });
}

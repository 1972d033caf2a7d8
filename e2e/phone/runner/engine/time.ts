import type { AppProcess } from './appProcess';

type Callback = (...args: unknown[]) => unknown;

const FRAME_MS = 16;

/** Puts the app's dates, timers and React's scheduler on the phone's clock. */
export function installTime(app: AppProcess): void {
  const { global, phone } = app;
  const uptime = (): number => phone.clock.performance!.now();
  const cancel = (timer: number): void => app.cancel(timer);
  const timer =
    (repeats: boolean) =>
    (work: Callback, ms = 0, ...args: unknown[]): number =>
      app.after(Math.ceil(ms) || 0, () => work(...args), { repeats });

  /** A task may return the rest of its work. */
  function runTask(task: { timer: number }, work: Callback): { timer: number } {
    task.timer = app.after(0, () => {
      const rest = work(false);
      if (typeof rest === 'function') runTask(task, rest as Callback);
    });
    return task;
  }

  global.Date.now = () => phone.now;
  Object.assign(global, {
    Date: new Proxy(global.Date, {
      construct: (date, args, target) =>
        Reflect.construct(date, args.length > 0 ? args : [phone.now], target),
    }),
    nativePerformanceNow: uptime,
    setTimeout: timer(false),
    setInterval: timer(true),
    requestAnimationFrame: (draw: Callback) => app.after(FRAME_MS, () => draw(uptime())),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    nativeRuntimeScheduler: {
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: 2,
      unstable_NormalPriority: 3,
      unstable_LowPriority: 4,
      unstable_IdlePriority: 5,
      unstable_getCurrentPriorityLevel: () => 3,
      unstable_scheduleCallback: (_priority: number, work: Callback) => runTask({ timer: 0 }, work),
      unstable_cancelCallback: (task: { timer: number }) => cancel(task.timer),
      unstable_shouldYield: () => false,
      unstable_requestPaint: () => undefined,
      unstable_now: uptime,
    },
  });
}

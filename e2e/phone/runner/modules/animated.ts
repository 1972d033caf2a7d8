import { ignoring, SENDS_EVENTS, type StandIn } from '../engine/nativeModules';

interface Animation {
  frames?: number[];
  toValue: number;
  iterations: number;
}
type OnEnd = (result: { finished: boolean; value?: number }) => void;

const FRAME_MS = 1000 / 60;
const SPRING_FRAMES = 20;

/** A native animation takes its time, and then shows its last frame. None between is drawn. */
export const standIn: StandIn = (app) => {
  const running = new Map<number, { timer: number; onEnd: OnEnd }>();
  const values = new Map<number, number>();
  const module = {
    ...SENDS_EVENTS,
    ...ignoring('startOperationBatch finishOperationBatch updateAnimatedNodeConfig'),
    ...ignoring('connectAnimatedNodes disconnectAnimatedNodes dropAnimatedNode'),
    ...ignoring('connectAnimatedNodeToView disconnectAnimatedNodeFromView restoreDefaultValues'),
    ...ignoring('addAnimatedEventToView removeAnimatedEventFromView'),
    ...ignoring('startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue'),
    queueAndExecuteBatchedOperations: undefined,
    createAnimatedNode: (node: number, { value = 0 }) => values.set(node, value),
    setAnimatedNodeValue: (node: number, value: number) => values.set(node, value),
    getValue: (node: number, answer: (value?: number) => void) => answer(values.get(node)),
    startAnimatingNode(id: number, node: number, animation: Animation, onEnd: OnEnd) {
      const { frames, toValue, iterations } = animation;
      if (iterations < 0) return;
      const timer = app.after(Math.round((frames?.length ?? SPRING_FRAMES) * FRAME_MS), () => {
        running.delete(id);
        values.set(node, toValue);
        onEnd({ finished: true, value: toValue });
      });
      running.set(id, { timer, onEnd });
    },
    stopAnimation(id: number) {
      const animation = running.get(id);
      if (!animation) return;
      running.delete(id);
      app.cancel(animation.timer);
      app.after(0, () => animation.onEnd({ finished: false }));
    },
  };
  return { turbo: { NativeAnimatedModule: module, NativeAnimatedTurboModule: module } };
};

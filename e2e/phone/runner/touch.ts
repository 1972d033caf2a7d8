import type { AppProcess } from './engine/appProcess';
import { pageOriginOf, rectInWindow, type Point } from './views/geometry';
import { keyboardOf } from './views/keyboard';
import { layersOf, viewAt } from './views/layers';
import type { View } from './views/view';

/** The app's view at this point of the window, unless the keyboard is in the way. */
export function touchedAt(app: AppProcess, point: Point): View | null {
  app.views.layOut();
  const isOnKeyboard = point.y >= app.phone.screen.height - keyboardOf(app).height;
  return isOnKeyboard ? null : viewAt(layersOf(app.views.root), point);
}

/** Puts a finger on this point of the window. The returned function lifts it. */
export function touch(app: AppProcess, point: Point): () => void {
  const { phone, views } = app;
  const target = touchedAt(app, point);
  if (!target) return () => undefined;

  const [page, own] = [pageOriginOf(target), rectInWindow(target)];
  const send = (type: 'topTouchStart' | 'topTouchEnd'): void => {
    const finger = {
      identifier: 0,
      target: target.tag,
      timestamp: phone.clock.performance!.now(),
      locationX: point.x - own.x,
      locationY: point.y - own.y,
      pageX: point.x - page.x,
      pageY: point.y - page.y,
      ...(phone.os === 'ios' && { screenX: point.x, screenY: point.y }),
    };
    const touches = type === 'topTouchStart' ? [finger] : [];
    const event = { ...finger, touches, targetTouches: touches, changedTouches: [finger] };
    views.emit(target, type, event, { byUser: true });
  };

  send('topTouchStart');
  return () => {
    send('topTouchEnd');
    if (views.has(target)) target.kind.tapped?.(target);
  };
}

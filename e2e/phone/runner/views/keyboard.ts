import type { AppProcess } from '../engine/appProcess';
import { stateOf } from '../stateOf';
import { overhangOf, rectInWindow } from './geometry';
import { scrollersAround, scrollTo } from './scrolling';
import type { View } from './view';

/** How long it takes to slide in or out. */
export const KEYBOARD_MS = 250;

/** Which field has the focus, and with it the keyboard. */
class Keyboard {
  field: View | null = null;
  height = 0;

  constructor(private readonly app: AppProcess) {
    app.events.on('settings', () => this.follow());
  }

  focus(field: View | null): void {
    if (field === this.field) return;
    if (this.field) this.app.views.emitSoon(this.field, 'topBlur');
    if (field) this.app.views.emitSoon(field, 'topFocus');
    this.field = field;
    this.follow();
  }

  /** Both systems scroll the focused field into what is left of its scroll view. */
  revealField(): void {
    if (!this.field) return;
    this.app.views.layOut();
    for (const scroller of scrollersAround(this.field)) {
      const { top, bottom } = overhangOf(rectInWindow(this.field), rectInWindow(scroller));
      const y = scroller.scroll.y + (bottom || -top);
      scrollTo(this.app.views, scroller, { x: scroller.scroll.x, y });
    }
  }

  /** A moment later, so that moving from one field to the next leaves the keyboard up. */
  private follow(): void {
    this.app.after(1, () => {
      const height = this.field ? this.app.phone.screen.keyboardHeight : 0;
      this.app.after(KEYBOARD_MS + 100, () => this.revealField());
      if (height === this.height) return;
      this.height = height;
      this.app.events.emit('keyboard', height);
    });
  }
}

export const keyboardOf = stateOf((app: AppProcess) => new Keyboard(app));

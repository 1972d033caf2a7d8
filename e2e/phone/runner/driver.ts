import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { obstacleTo } from './checks/controls';
import type { Query } from './finding';
import { choose } from './modules/picker';
import { swipeBack } from './modules/screens';
import { contentOf, edit } from './modules/textInput';
import { SETTLE_MS } from './phone';
import { touch, touchedAt } from './touch';
import { PhoneViewer } from './viewer';
import { nameOf } from './views/accessibility';
import { centreOf, unclippedRect, type Point } from './views/geometry';
import { keyboardOf } from './views/keyboard';
import { layersOf } from './views/layers';
import { offsetShowing, scrollersAround } from './views/scrolling';
import { isWithin, type View } from './views/view';

/** How long a finger stays down. */
export const PRESS_MS = 40;
const KEY_MS = 30;

const isDialog = ({ name, props }: View): boolean =>
  name === 'RCTModalHostView' ||
  (name === 'RNSFullWindowOverlay' && props.accessibilityContainerViewIsModal !== false);

/** A phone in a user's hands: taps, typing and going back. */
export class PhoneDriver extends PhoneViewer {
  /** Scrolls until the control can be touched, and returns its middle. */
  async reach(query: Query): Promise<Point> {
    if (!this.has(query)) await this.searchList(query);
    for (const place of ['middle', 'top'] as const) {
      const view = this.find(query);
      if (!obstacleTo(view, this)) break;
      for (const scroller of scrollersAround(view)) {
        await this.scroll(scroller, offsetShowing(view, scroller, place));
      }
    }
    const view = this.find(query);
    const point = centreOf(unclippedRect(view));
    const touched = touchedAt(this.app, point);
    if (touched && isWithin(touched, view)) return point;
    throw new Error(`"${nameOf(view)}" cannot be tapped: it ${obstacleTo(view, this)}.`);
  }

  /** Taps each in turn, and lets the screen settle after each. */
  async tap(...queries: Query[]): Promise<void> {
    for (const query of queries) {
      await this.tapAt(await this.reach(query));
      await this.advance(SETTLE_MS);
    }
  }

  /** Touches whatever is at this point of the window. Only the press itself takes time. */
  async tapAt(point: Point): Promise<void> {
    const lift = touch(this.app, point);
    await this.advance(PRESS_MS);
    lift();
    await this.advance(0);
  }

  /** Two taps on one spot, which start `gapMs` apart. */
  async doubleTap(query: Query, gapMs: number): Promise<void> {
    const point = await this.reach(query);
    await this.tapAt(point);
    await this.advance(gapMs - PRESS_MS);
    await this.tapAt(point);
    await this.advance(SETTLE_MS);
  }

  /** Empties the field, and types key by key. */
  async type(query: Query, text: string): Promise<void> {
    await this.enter(query, [...splitGraphemes(text)]);
  }

  /** Empties the field, and gives it the text in one edit. */
  async paste(query: Query, text: string): Promise<void> {
    await this.enter(query, [text]);
  }

  async pressReturn(): Promise<void> {
    const keyboard = keyboardOf(this.app);
    const { field } = keyboard;
    if (!field) throw new Error('No field has the focus.');
    const { submitBehavior } = field.props;
    const { text } = contentOf(field);
    if (submitBehavior === 'newline') edit(this.app, field, `${text}\n`);
    else this.app.views.emit(field, 'topSubmitEditing', { text }, { byUser: true });
    if (submitBehavior === 'blurAndSubmit') keyboard.focus(null);
    await this.advance(SETTLE_MS);
  }

  async hideKeyboard(): Promise<void> {
    keyboardOf(this.app).focus(null);
    await this.advance(SETTLE_MS);
  }

  async pick(picker: Query, item: string): Promise<void> {
    await this.reach(picker);
    choose(this.app, this.find(picker), item);
    await this.advance(SETTLE_MS);
  }

  /** Android's Back, which first closes the keyboard, or iOS's swipe. */
  async goBack(): Promise<void> {
    const dialog = layersOf(this.root).findLast(isDialog);
    if (this.os === 'ios') {
      if (!dialog) swipeBack(this.app);
    } else if (this.focusedField !== null) keyboardOf(this.app).focus(null);
    else if (dialog) this.app.views.emit(dialog, 'topRequestClose');
    else this.app.emit('hardwareBackPress');
    await this.advance(SETTLE_MS);
  }

  private async enter(query: Query, pieces: string[]): Promise<void> {
    const field = this.find(query);
    if (keyboardOf(this.app).field !== field) await this.tap(query);
    if (keyboardOf(this.app).field !== field) throw new Error(`"${nameOf(field)}" took no focus.`);
    if (contentOf(field).text !== '') edit(this.app, field, '');
    for (const piece of pieces) {
      await this.advance(KEY_MS);
      edit(this.app, field, contentOf(field).text + piece);
    }
    await this.advance(SETTLE_MS);
  }
}

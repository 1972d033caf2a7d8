import { inspect } from 'node:util';

import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { checkControls, obstacleTo } from './checks/controls';
import { checkKeyboard } from './checks/keyboard';
import { checkText } from './checks/text';
import { findAll, type Query } from './finding';
import { choose } from './modules/picker';
import { swipeBack } from './modules/screens';
import { contentOf, edit } from './modules/textInput';
import { Phone, SETTLE_MS } from './phone';
import type { Picture } from './pictures/contactSheet';
import { drawScreen } from './pictures/drawScreen';
import { touch, touchedAt } from './touch';
import { controlsInFront, isText, nameOf, textOf, viewsInFront } from './views/accessibility';
import { centreOf, rectInWindow, unclippedRect, type Point } from './views/geometry';
import { keyboardOf } from './views/keyboard';
import { layersOf } from './views/layers';
import { contentSizeOf, offsetShowing, scrollersAround, scrollTo } from './views/scrolling';
import { isWithin, type View } from './views/view';

/** How long a finger stays down. */
export const PRESS_MS = 40;
const KEY_MS = 30;
const SCROLL_MS = 100;
const MOST_PAGES_LOOKED_AT = 5;
const MOST_PAGES_SEARCHED = 30;

const isDialog = ({ name, props }: View): boolean =>
  name === 'RCTModalHostView' ||
  (name === 'RNSFullWindowOverlay' && props.accessibilityContainerViewIsModal !== false);

/** A phone in a user's hands. Everything here acts on the screen or dialog in front. */
export class PhoneDriver extends Phone {
  readonly pictures: Picture[] = [];

  private get root(): View {
    this.app.views.layOut();
    return this.app.views.root;
  }

  /** Every mounted text, from the top down. A list mounts only the rows near the screen. */
  texts(): string[] {
    return viewsInFront(this.root)
      .filter(isText)
      .sort((a, b) => rectInWindow(a).y - rectInWindow(b).y)
      .map(textOf);
  }

  /** The spoken name of every mounted control. */
  controls(): string[] {
    return controlsInFront(this.root).map(nameOf);
  }

  /** From the top down. */
  findAll(query: Query): View[] {
    return findAll(this.root, query).sort((a, b) => rectInWindow(a).y - rectInWindow(b).y);
  }

  has(query: Query): boolean {
    return this.findAll(query).length > 0;
  }

  find(query: Query): View {
    const [view] = this.findAll(query);
    if (view) return view;
    const shown = `Controls: ${this.controls().join(' | ')}\nText: ${this.texts().join(' | ')}`;
    throw new Error(`Nothing on the screen matches ${inspect(query)}.\n${shown}`);
  }

  textOf(query: Query): string {
    return textOf(this.find(query));
  }

  textInField(query: Query): string {
    return contentOf(this.find(query)).text;
  }

  get focusedField(): string | null {
    const { field } = keyboardOf(this.app);
    return field && nameOf(field);
  }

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

  /** Scrolls the screen by this many points, and returns whether it moved. */
  async scrollBy(distance: number): Promise<boolean> {
    const scroller = this.mainScroller();
    if (!scroller) return false;
    return this.scroll(scroller, { x: scroller.scroll.x, y: scroller.scroll.y + distance });
  }

  /** Checks and draws the screen, a page at a time. What is wrong joins `faults`. */
  async look(name: string): Promise<void> {
    const scroller = this.mainScroller();
    const start = scroller?.scroll;
    const pages = this.focusedField === null ? MOST_PAGES_LOOKED_AT : 1;
    for (let page = 1; page <= pages; page++) {
      if (page > 1 && !(await this.scrollPage())) break;
      this.app.views.layOut();
      this.pictures.push({ name: page > 1 ? `${name} (${page})` : name, svg: drawScreen(this) });
      for (const check of [checkText, checkControls, checkKeyboard]) {
        for (const fault of check(this)) this.faults.add(`${name}: ${fault}`);
      }
    }
    if (scroller && start) await this.scroll(scroller, start);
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

  /** The tallest of those that have more to show. */
  private mainScroller(): View | undefined {
    return viewsInFront(this.root)
      .filter((view) => view.kind.scrolls && contentSizeOf(view).height > view.frame.height + 1)
      .sort((a, b) => b.frame.height - a.frame.height)[0];
  }

  private async scroll(scroller: View, offset: Point): Promise<boolean> {
    const hasMoved = scrollTo(this.app.views, scroller, offset);
    if (hasMoved) await this.advance(SCROLL_MS);
    return hasMoved;
  }

  private scrollPage(): Promise<boolean> {
    return this.scrollBy((this.mainScroller()?.frame.height ?? 0) * 0.9);
  }

  /** A row that is far from the screen is not mounted. */
  private async searchList(query: Query): Promise<void> {
    await this.scrollBy(-Infinity);
    for (let page = 0; page < MOST_PAGES_SEARCHED && !this.has(query); page++) {
      if (!(await this.scrollPage())) return;
    }
  }
}

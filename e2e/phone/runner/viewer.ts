import { inspect } from 'node:util';

import { checkControls } from './checks/controls';
import { checkKeyboard } from './checks/keyboard';
import { checkText } from './checks/text';
import { findAll, worded, type Query } from './finding';
import { contentOf } from './modules/textInput';
import { Phone } from './phone';
import type { Picture } from './pictures/contactSheet';
import { drawScreen } from './pictures/drawScreen';
import { controlsInFront, isText, nameOf, textOf, viewsInFront } from './views/accessibility';
import { rectInWindow, type Point } from './views/geometry';
import { keyboardOf } from './views/keyboard';
import { contentSizeOf, offsetShowing, scrollersAround, scrollTo } from './views/scrolling';
import type { View } from './views/view';

const SCROLL_MS = 100;
const MOST_PAGES_LOOKED_AT = 5;
const MOST_PAGES_SEARCHED = 30;

/** Reads, scrolls and checks the screen or dialog in front. */
export class PhoneViewer extends Phone {
  readonly pictures: Picture[] = [];

  protected get root(): View {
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

  /** Scrolls the screen by this many points, and returns whether it moved. */
  async scrollBy(distance: number): Promise<boolean> {
    const scroller = this.mainScroller();
    if (!scroller) return false;
    return this.scroll(scroller, { x: scroller.scroll.x, y: scroller.scroll.y + distance });
  }

  /** Checks and draws the screen, a page at a time. What is wrong joins `faults`. */
  async look(name: string, mostPages = MOST_PAGES_LOOKED_AT): Promise<void> {
    const scroller = this.mainScroller();
    const start = scroller?.scroll;
    const pages = this.focusedField === null ? mostPages : 1;
    let checked: string | null = null;
    for (let page = 1; page <= pages; page++) {
      if (page > 1 && !(await this.scrollPage())) break;
      this.app.views.layOut();
      this.pictures.push({ name: page > 1 ? `${name} (${page})` : name, svg: drawScreen(this) });
      // The checks allow for scrolling, so a later page needs them only if a list has new rows.
      const content = this.texts().join();
      if (content === checked) continue;
      checked = content;
      for (const check of [checkText, checkControls, checkKeyboard]) {
        for (const fault of check(this)) this.faults.add(`${name}: ${fault}`);
      }
    }
    if (scroller && start) await this.scroll(scroller, start);
  }

  /** Scrolls to a text with this wording, then checks the screen and draws that page. */
  async lookAt(wording: string, name: string): Promise<void> {
    const text = this.find(worded(wording));
    for (const scroller of scrollersAround(text)) {
      await this.scroll(scroller, offsetShowing(text, scroller, 'middle'));
    }
    await this.look(name, 1);
  }

  /** The tallest of those that have more to show. */
  private mainScroller(): View | undefined {
    return viewsInFront(this.root)
      .filter((view) => view.kind.scrolls && contentSizeOf(view).height > view.frame.height + 1)
      .sort((a, b) => b.frame.height - a.frame.height)[0];
  }

  protected async scroll(scroller: View, offset: Point): Promise<boolean> {
    const hasMoved = scrollTo(this.app.views, scroller, offset);
    if (hasMoved) await this.advance(SCROLL_MS);
    return hasMoved;
  }

  private scrollPage(): Promise<boolean> {
    return this.scrollBy((this.mainScroller()?.frame.height ?? 0) * 0.9);
  }

  /** A row that is far from the screen is not mounted. */
  protected async searchList(query: Query): Promise<void> {
    await this.scrollBy(-Infinity);
    for (let page = 0; page < MOST_PAGES_SEARCHED && !this.has(query); page++) {
      if (!(await this.scrollPage())) return;
    }
  }
}

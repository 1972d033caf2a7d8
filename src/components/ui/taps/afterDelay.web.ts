/**
 * Calls back by the page's timers, and again by its animation clock. Browser checks pause the
 * timers, and nothing may stay untappable for as long as they do.
 */
export function afterDelay(milliseconds: number, callback: () => void): void {
  setTimeout(callback, milliseconds);
  document.body.animate(null, milliseconds).onfinish = callback;
}

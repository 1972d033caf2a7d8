import { isControl, isText, nameOf, roleOf, textOf, viewsInFront } from './views/accessibility';
import type { View } from './views/view';

/**
 * A control's spoken name, or a closer description of any view. A string also matches a name that
 * goes on after a comma, as "Let it go, Sneakers" does.
 */
export type Query =
  string | RegExp | { name?: string | RegExp; role?: string; testID?: string; text?: RegExp };

/** A text as a language's file has it, with anything in its `{{placeholders}}`. */
export function worded(wording: string): Query {
  const pieces = wording.split(/{{\w+}}/).map((piece) => piece.replace(/[^\p{L}\p{N}]/gu, '\\$&'));
  return { text: new RegExp(`^${pieces.join('.+')}$`) };
}

function isNamed(view: View, wanted: string | RegExp): boolean {
  const name = nameOf(view);
  if (typeof wanted !== 'string') return wanted.test(name);
  return name === wanted || name.startsWith(`${wanted},`);
}

function matches(view: View, query: Query): boolean {
  if (typeof query === 'string' || query instanceof RegExp) {
    return isControl(view) && isNamed(view, query);
  }
  const { name, role, testID, text } = query;
  return (
    (testID === undefined || view.props.testID === testID) &&
    (text === undefined || (isText(view) && text.test(textOf(view)))) &&
    (role === undefined || roleOf(view) === role) &&
    (name === undefined || isNamed(view, name))
  );
}

export function findAll(root: View, query: Query): View[] {
  return viewsInFront(root).filter((view) => matches(view, query));
}

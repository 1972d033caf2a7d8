import type { Phone } from '../phone';
import { shrink, windowOf, type Rect } from './geometry';
import { heightOf, layOutParagraph, type Paragraph, type Span } from './paragraph';
import { numberIn, spacingOf, type TextStyle, type View } from './view';

const SMALLEST_FIT = 0.3;

function spansOf(view: View, inherited: TextStyle): Span[] {
  if (view.name === 'RCTRawText') return [{ text: view.props.text ?? '', style: inherited }];
  return view.children.flatMap((child) => spansOf(child, { ...inherited, ...view.props }));
}

/** Its frame less its padding and border, with the origin at its own corner. */
export function contentBoxOf({ frame, props }: View): Rect {
  const inset = (side: 'Top' | 'Right' | 'Bottom' | 'Left'): number =>
    spacingOf(props, 'padding', side) + numberIn(props, `border${side}Width`, 'borderWidth');
  const [top, right, bottom, left] = [inset('Top'), inset('Right'), inset('Bottom'), inset('Left')];
  return shrink(windowOf(frame), { top, right, bottom, left });
}

/** The lines that a `Text` shows, by default at the width it was given. */
export function paragraphOf(
  view: View,
  phone: Phone,
  maxWidth = contentBoxOf(view).width
): Paragraph {
  const { numberOfLines, adjustsFontSizeToFit, minimumFontScale } = view.props;
  const mostLines = numberOfLines || Infinity;
  const spans = spansOf(view, {});
  let paragraph = layOutParagraph(spans, maxWidth, phone);
  const smallest = adjustsFontSizeToFit ? Number(minimumFontScale ?? SMALLEST_FIT) : 1;
  for (let fit = 0.95; paragraph.lines.length > mostLines && fit >= smallest; fit -= 0.05) {
    paragraph = layOutParagraph(spans, maxWidth, phone, fit);
  }
  if (paragraph.lines.length <= mostLines) return paragraph;

  const lines = paragraph.lines.slice(0, mostLines);
  const last = lines.at(-1)!.characters.at(-1);
  if (last) last.text = '…';
  // On its only line, a word that is too long is cut short and not split.
  const splitWords = mostLines === 1 ? [] : paragraph.splitWords;
  return { ...paragraph, lines, splitWords, height: heightOf(lines) };
}

import { Dimensions, useWindowDimensions } from 'react-native';

/** The window's width, in points of 100% text, below which a row has no room for extras. */
const CRAMPED_BELOW = 240;
/** The gutters, a card's padding and an icon beside the text. */
const MARGINS = 108;
const LETTER_WIDTH_PER_POINT = 0.56;
const LEAST_GROWTH = 1.3;

/** Whether the text is very large for this phone's width. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_BELOW;
}

/** How far a text can grow before its longest word would be split across a card's lines. */
export function growthKeepingWordsWhole(text: string, fontSize: number): number {
  const { width, height, fontScale } = Dimensions.get('window');
  if (fontScale <= LEAST_GROWTH) return Infinity;
  // An email or a web address has to break somewhere anyway.
  const words = text.split(/\s/).filter((word) => !/\w[@.]\w/.test(word));
  const letters = Math.max(0, ...words.map((word) => word.length));
  const room = Math.min(width, height) - MARGINS;
  return Math.max(LEAST_GROWTH, room / (letters * fontSize * LETTER_WIDTH_PER_POINT));
}

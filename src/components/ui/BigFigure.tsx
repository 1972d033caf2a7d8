import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text, type AppTextProps } from './Text';

const LARGEST = 48;
const WIDEST_COLUMN = 640;
/** The screen's gutters and a card's padding, on both sides. */
const MARGINS = 84;
const FIGURE_WIDTH_PER_POINT = 0.64;
/** Many languages write a currency as its code, and a capital is wider than a figure. */
const EXTRA_FOR_A_CAPITAL = 0.25;

interface Props extends AppTextProps {
  children: string;
  /** The text to size for, where that is longer than the one shown. */
  sizeFor?: string;
}

/** A headline number, as large as fits on one line. */
export function BigFigure({ children, sizeFor = children, ...props }: Props): ReactElement {
  const room = Math.min(useWindowDimensions().width, WIDEST_COLUMN) - MARGINS;
  const figures = sizeFor.length + EXTRA_FOR_A_CAPITAL * (sizeFor.match(/[A-Z]/g)?.length ?? 0);
  const fontSize = Math.min(LARGEST, Math.floor(room / (figures * FIGURE_WIDTH_PER_POINT)));
  return (
    <Text
      variant="display"
      tabular
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize + 8 }}
      {...props}>
      {children}
    </Text>
  );
}

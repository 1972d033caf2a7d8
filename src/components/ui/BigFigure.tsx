import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text, type AppTextProps } from './Text';

const LARGEST = 48;
const WIDEST_COLUMN = 640;
/** The screen's gutters and a card's padding, on both sides. */
const MARGINS = 84;
const FIGURE_WIDTH_PER_POINT = 0.64;

interface Props extends AppTextProps {
  children: string;
  /** The text to size for, where that is longer than the one shown. */
  sizeFor?: string;
}

/** A headline number, as large as fits on one line. */
export function BigFigure({ children, sizeFor = children, ...props }: Props): ReactElement {
  const room = Math.min(useWindowDimensions().width, WIDEST_COLUMN) - MARGINS;
  const fontSize = Math.min(LARGEST, Math.floor(room / (sizeFor.length * FIGURE_WIDTH_PER_POINT)));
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

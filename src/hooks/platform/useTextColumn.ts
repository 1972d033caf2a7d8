import { Platform, useWindowDimensions, type DimensionValue, type ViewStyle } from 'react-native';

const REM = 16;

/**
 * The style for a column of text in a wrapping row. It asks for more room as the user's text grows,
 * so that its neighbours drop below before a word is split. On phones a rem does not grow by itself.
 */
export function useTextColumn(rems: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  const flexBasis =
    Platform.OS === 'web' ? (`${rems}rem` as DimensionValue) : rems * REM * fontScale;
  return { flexBasis, flexGrow: 1, flexShrink: 1 };
}

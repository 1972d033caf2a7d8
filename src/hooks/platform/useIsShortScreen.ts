import { useWindowDimensions } from 'react-native';

const SHORT = 640;

/** True where a ready urge's buttons would fall below the fold unless room is made for them. */
export const useIsShortScreen = (): boolean => useWindowDimensions().height < SHORT;

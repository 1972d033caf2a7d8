import { Appearance } from 'react-native';

import type { ColorMode } from '../../shared/palette';

/** Makes the keyboard, pickers and system bars follow the choice. Null follows the system. */
export function showMode(chosen: ColorMode | null): void {
  Appearance.setColorScheme(chosen ?? 'unspecified');
}

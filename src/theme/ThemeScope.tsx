import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { paletteFor, type ColorMode, type Palette } from '../../shared/palette';
import type { ThemeId } from '../../shared/records';

const ThemeIdContext = createContext<ThemeId>('lime');
/** The user's choice. Null follows the system. */
export const ChosenModeContext = createContext<ColorMode | null>(null);

export function useColorMode(): ColorMode {
  const ofSystem = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(ChosenModeContext) ?? ofSystem;
}

/** For the few props that take a colour rather than a class. */
export function usePalette(): Palette {
  return paletteFor(useContext(ThemeIdContext), useColorMode());
}

interface Props {
  /** Left out, it is the surrounding theme's. A dialog needs that: on the web it is drawn outside. */
  themeId?: ThemeId;
  children: ReactNode;
}

/** Gives the colour classes inside it their values. */
export function ThemeScope({ themeId, children }: Props): ReactElement {
  const surrounding = useContext(ThemeIdContext);
  const id = themeId ?? surrounding;
  const mode = useColorMode();
  const variables = useMemo(() => vars(paletteFor(id, mode)), [id, mode]);
  return (
    <ThemeIdContext value={id}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeIdContext>
  );
}

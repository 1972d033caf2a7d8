import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayProps } from './Overlay';

/**
 * A plain view in the window. A `Modal` is presented like a sheet, and UIKit drops a presentation
 * or a dismissal that overlaps another, such as a form's closing or the sign-in page's.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  // The field behind would keep the keyboard. One inside takes focus only after this has run.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} className="flex-1" onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions } from 'react-native';

/** Shrinks a screen that reaches the foot of the window to the room above the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight);
  // An iOS sheet starts below the top of the window, which the view cannot see from inside it.
  const sheetTop = Platform.OS === 'ios' ? windowHeight - height : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="flex-1"
      keyboardVerticalOffset={sheetTop}
      onLayout={Platform.select({
        ios: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
      })}>
      {children}
    </KeyboardAvoidingView>
  );
}

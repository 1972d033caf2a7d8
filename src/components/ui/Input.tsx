import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type GestureResponderEvent,
  type TextInputProps,
} from 'react-native';

import { usePalette } from '../../theme/ThemeScope';
import { useTapGuard } from './taps/tapGuard';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  prefix?: ReactNode;
}

/** iOS puts all of a field's extra line height above the text, which then sits low. */
const ONE_LINE = Platform.select({ ios: { lineHeight: undefined } });

export function Input({
  prefix,
  onFocus,
  onBlur,
  className = 'text-body',
  ...props
}: InputProps): ReactElement {
  const palette = usePalette();
  const guard = useTapGuard();
  const id = useId();
  // The keyboard rises after a tap, and may bring Save under the finger.
  const noteTap = (event: GestureResponderEvent): boolean => guard.admits(event, id);
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-accent' : 'border-outline';
  return (
    <View
      className={`flex-row items-center gap-sm rounded-button bg-card ${props['aria-invalid'] ? 'border-danger' : restingBorder} ${isFocused ? 'border-2 px-[15px]' : 'border px-md py-[1px]'}`}>
      {prefix}
      <TextInput
        className={`min-h-touch min-w-0 flex-1 py-[12px] text-ink web:outline-none ${className}`}
        style={props.multiline ? undefined : ONE_LINE}
        placeholderTextColor={palette.outline}
        selectionColor={palette.accent}
        autoComplete="off"
        {...Platform.select<object>({ web: { onClick: noteTap }, default: { onPressIn: noteTap } })}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
    </View>
  );
}

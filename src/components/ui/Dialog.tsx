import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { ThemeScope } from '../../theme/ThemeScope';
import { Overlay } from './Overlay';
import { TapShield } from './taps/TapShield';
import { Text } from './Text';

interface Props {
  title: string;
  body?: string;
  onClose(): void;
  children: ReactNode;
}

/** Shown for as long as it is mounted. `Alert` would do nothing on the web. */
export function Dialog({ title, body, onClose, children }: Props): ReactElement {
  return (
    <Overlay label={title} onClose={onClose}>
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <View className="flex-1 items-center justify-center px-md py-touch">
            <ScrollView
              keyboardShouldPersistTaps="handled"
              className="w-full max-w-dialog grow-0 rounded-card border border-raised bg-card"
              contentContainerClassName="gap-sm p-lg">
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {body && <Text tone="muted">{body}</Text>}
              <View className="mt-sm gap-sm">{children}</View>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
        <TapShield />
      </ThemeScope>
    </Overlay>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ThemeScope } from '../../theme/ThemeScope';
import { Overlay } from './Overlay';
import { OwnInsets, SafeArea } from './SafeArea';
import { useTapGuard } from './taps/tapGuard';
import { TapShield } from './taps/TapShield';
import { Text } from './Text';

interface Props {
  title: string;
  body?: string;
  /** Stays in view below content that is long enough to scroll. */
  footer?: ReactNode;
  /** Also called by a tap outside the dialog. */
  onClose(): void;
  children: ReactNode;
}

/** Shown for as long as it is mounted. `Alert` would do nothing on the web. */
export function Dialog({ title, body, footer, onClose, children }: Props): ReactElement {
  const guard = useTapGuard();
  return (
    <Overlay label={title} onClose={onClose}>
      <ThemeScope>
        <View className="flex-1 bg-scrim">
          <OwnInsets>
            <SafeArea>
              <View className="flex-1 items-center justify-center p-md">
                <View
                  className="absolute inset-0"
                  onStartShouldSetResponder={() => true}
                  onResponderRelease={(event) => guard.admits(event) && onClose()}
                />
                <View className="w-full max-w-dialog shrink rounded-card border border-raised bg-card">
                  <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="gap-sm p-lg">
                    <Text variant="heading" level={2}>
                      {title}
                    </Text>
                    {body && <Text tone="muted">{body}</Text>}
                    <View className="mt-sm gap-sm">{children}</View>
                  </ScrollView>
                  {footer && (
                    <View className="gap-sm border-t border-raised px-lg py-[12px]">{footer}</View>
                  )}
                </View>
              </View>
            </SafeArea>
          </OwnInsets>
        </View>
        <TapShield />
      </ThemeScope>
    </Overlay>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  help: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, since a platform switch alone is too small a target. */
export function SwitchRow({ label, help, isOn, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      className="flex-row flex-wrap items-center gap-xs rounded-card px-md py-[12px]"
      onPress={() => onChange(!isOn)}>
      <Text className="grow">{label}</Text>
      <View
        className={`h-xl w-[52px] justify-center rounded-pill px-xs ${isOn ? 'items-end bg-accent' : 'items-start bg-outline'}`}>
        <View className={`h-lg w-lg rounded-pill ${isOn ? 'bg-onAccent' : 'bg-card'}`} />
      </View>
      <Text variant="caption" tone="muted" className="w-full">
        {help}
      </Text>
    </Touchable>
  );
}

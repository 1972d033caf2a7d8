import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';

import type { CategoryFields } from '../../domain/categories/categoryForm';
import { t } from '../../i18n';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

export const DEFAULT_EMOJI = '🛍️';

// Old enough that every supported phone and browser can draw them.
const COMMON_EMOJI = [
  DEFAULT_EMOJI,
  '☕',
  '👕',
  '👟',
  '💄',
  '💍',
  '🎧',
  '📱',
  '🎮',
  '📚',
  '🥡',
  '🍫',
  '🍷',
  '🛋️',
  '🌱',
  '🎨',
  '🚲',
  '✈️',
];

export function EmojiField(): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<CategoryFields, 'emoji'>({ name: 'emoji' });
  const [typed, setTyped] = useState(COMMON_EMOJI.includes(value) ? '' : value);
  const choose = (emoji: string, text: string): void => {
    setTyped(text);
    onChange(emoji);
  };
  return (
    <View className="gap-md">
      <Field label={t('categoryForm.emoji')}>
        <ChoiceGroup label={t('categoryForm.emoji')}>
          {COMMON_EMOJI.map((emoji) => (
            <Touchable
              key={emoji}
              role="radio"
              aria-checked={emoji === value}
              className={`items-center justify-center rounded-card ${emoji === value ? 'border-[3px] border-accent bg-wash' : 'border border-raised bg-card'}`}
              onPress={() => choose(emoji, '')}>
              <Text allowFontScaling={false} className="text-[24px] text-ink">
                {emoji}
              </Text>
            </Touchable>
          ))}
        </ChoiceGroup>
      </Field>
      <TextField
        ref={ref}
        label={t('categoryForm.ownEmoji')}
        value={typed}
        onChangeText={(text) => choose(text || DEFAULT_EMOJI, text)}
        error={error && t('fieldProblem.emoji')}
      />
    </View>
  );
}

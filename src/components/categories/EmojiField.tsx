import { useEffect, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Text, View } from 'react-native';

import type { CategoryFields } from '../../domain/categories/categoryForm';
import { t } from '../../i18n';
import { COMMON_EMOJI, emojiForName } from '../../i18n/categoryEmoji';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

/** With `followsName`, the emoji fits the name until the user picks one. */
export function EmojiField({ followsName }: { followsName: boolean }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<CategoryFields, 'emoji'>({ name: 'emoji' });
  const name = useWatch<CategoryFields, 'name'>({ name: 'name' });
  const [picked, setPicked] = useState(followsName ? null : value);
  const [typed, setTyped] = useState(COMMON_EMOJI.includes(value) ? '' : value);
  // Clearing one's own emoji falls back on the one before it.
  const emoji = typed || (picked ?? emojiForName(name));
  useEffect(() => {
    if (emoji !== value) onChange(emoji);
  }, [emoji, value, onChange]);

  function pick(choice: string): void {
    setPicked(choice);
    setTyped('');
  }

  return (
    <View className="gap-md">
      <Field label={t('categoryForm.emoji')}>
        <ChoiceGroup label={t('categoryForm.emoji')}>
          {COMMON_EMOJI.map((choice) => (
            <Touchable
              key={choice}
              role="radio"
              aria-checked={choice === value}
              className={`items-center justify-center rounded-card ${choice === value ? 'border-[3px] border-accent bg-wash' : 'border border-raised bg-card'}`}
              onPress={() => pick(choice)}>
              <Text allowFontScaling={false} className="text-[24px] text-ink">
                {choice}
              </Text>
            </Touchable>
          ))}
        </ChoiceGroup>
      </Field>
      <TextField
        ref={ref}
        label={t('categoryForm.ownEmoji')}
        value={typed}
        onChangeText={setTyped}
        error={error && t('fieldProblem.emoji')}
      />
    </View>
  );
}

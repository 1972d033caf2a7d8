import { memo, useEffect, useRef, type ReactElement } from 'react';

import { useAddCategory } from '../../hooks/data/useAddCategory';
import { useCategory, useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { PlusIcon } from '../ui/icons';
import { Pill } from '../ui/Pill';

interface Props {
  value: string | null;
  onChange(categoryId: string | null): void;
}

export const CategoryChoice = memo(function CategoryChoice({
  value,
  onChange,
}: Props): ReactElement {
  const categories = useRecords((state) => state.categories);
  const chosen = useCategory(value);
  const addCategory = useAddCategory();
  const knownBeforeAdding = useRef<Set<string> | null>(null);

  // A category added from here is the one the user means.
  useEffect(() => {
    const added = categories.find(({ id }) => knownBeforeAdding.current?.has(id) === false);
    if (!added) return;
    knownBeforeAdding.current = null;
    onChange(added.id);
  }, [categories, onChange]);

  return (
    <Field label={t('park.category')} optional>
      <ChoiceGroup label={t('park.category')}>
        {categories.length > 0 && (
          <Pill label={t('park.noCategory')} selected={!chosen} onPress={() => onChange(null)} />
        )}
        {categories.map(({ id, name, emoji }) => (
          <Pill
            key={id}
            label={name}
            emoji={emoji}
            selected={id === chosen?.id}
            onPress={() => onChange(id)}
          />
        ))}
        <Pill
          label={t('categories.add')}
          glyph={PlusIcon}
          onPress={() => {
            knownBeforeAdding.current = new Set(categories.map(({ id }) => id));
            addCategory();
          }}
        />
      </ChoiceGroup>
    </Field>
  );
});

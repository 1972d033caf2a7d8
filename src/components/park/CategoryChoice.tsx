import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { findByName } from '../../domain/categories/categories';
import type { UrgeFields } from '../../domain/urges/urgeForm';
import { useAddCategory } from '../../hooks/data/useAddCategory';
import { useCategory, useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { starterCategories } from '../categories/starterCategories';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { PlusIcon } from '../ui/icons';
import { Pill } from '../ui/Pill';

/** With the pill that adds one, they fill two rows of a phone. */
const STARTERS_SHOWN = 5;

/** The user's categories, or some to start with if they have none. */
export const CategoryChoice = memo(function CategoryChoice(): ReactElement {
  const { value: categoryId, onChange: setCategoryId } = useController<UrgeFields, 'categoryId'>({
    name: 'categoryId',
  }).field;
  const { value: starter, onChange: setStarter } = useController<UrgeFields, 'starter'>({
    name: 'starter',
  }).field;
  const categories = useRecords((state) => state.categories);
  const chosen = useCategory(categoryId);
  const addCategory = useAddCategory();
  const knownBeforeAdding = useRef<Set<string> | null>(null);
  const choose = useCallback(
    (id: string | null, newOne: UrgeFields['starter'] = null) => {
      setCategoryId(id);
      setStarter(newOne);
    },
    [setCategoryId, setStarter]
  );

  // A category added from here is the one the user means.
  useEffect(() => {
    const added = categories.find(({ id }) => knownBeforeAdding.current?.has(id) === false);
    if (!added) return;
    knownBeforeAdding.current = null;
    choose(added.id);
  }, [categories, choose]);

  // A draft's starter stays in view, even if categories have been added since.
  const starters = categories.length === 0 ? starterCategories().slice(0, STARTERS_SHOWN) : [];
  if (starter && categories.length > 0 && !findByName(categories, starter.name))
    starters.push(starter);
  const options: { id?: string; name: string; emoji: string }[] = [...categories, ...starters];
  const chosenName = chosen?.name ?? starter?.name;

  return (
    <Field label={t('park.category')} optional>
      <ChoiceGroup label={t('park.category')}>
        {options.map((option) => (
          <Pill
            key={option.name}
            compact
            label={option.name}
            emoji={option.emoji}
            selected={option.name === chosenName}
            onPress={() => (option.id ? choose(option.id) : choose(null, option))}
          />
        ))}
        <Pill
          compact
          label={t('park.addCategory')}
          spokenLabel={t('categories.add')}
          glyph={PlusIcon}
          onPress={() => {
            knownBeforeAdding.current = new Set(categories.map(({ id }) => id));
            addCategory();
          }}
        />
        {chosenName !== undefined && (
          <Pill
            compact
            label={t('park.noCategory')}
            selected={false}
            onPress={() => choose(null)}
          />
        )}
      </ChoiceGroup>
    </Field>
  );
});

import { useEffect, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { hasText, type UrgeFields } from '../../domain/urges/urgeForm';
import { useApp } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useFill } from './useFill';

interface Props {
  blank: UrgeFields;
  /** The name that the form opened with, if it opened on a draft. */
  draftName?: string;
}

/** Stores the form as it is typed, and says so when it opens on what was stored. */
export function DraftNotice({ blank, draftName }: Props): ReactElement | null {
  const { parkDraft } = useApp();
  const { subscribe, getValues, setFocus } = useFormContext<UrgeFields>();
  const { overwrite } = useFill();
  const [isShown, setIsShown] = useState(draftName !== undefined);

  useEffect(() => {
    const keep = (fields: UrgeFields): void =>
      parkDraft.keep(hasText(fields) ? structuredClone(fields) : null);
    keep(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        keep(values);
        if (values.name !== draftName) setIsShown(false);
      },
    });
  }, [parkDraft, subscribe, getValues, draftName]);

  if (!isShown) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-button bg-wash pl-md pr-sm">
      <Text variant="caption">{t('park.draftKept')}</Text>
      <Button
        kind="link"
        label={t('park.startOver')}
        onPress={() => {
          overwrite(blank);
          setIsShown(false);
          setFocus('name');
        }}
      />
    </View>
  );
}

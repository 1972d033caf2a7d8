import { useState, type ReactElement } from 'react';

import { UrgeForm } from '../components/park/UrgeForm';
import { useApp } from '../hooks/data/useApp';
import { useCategory, useSetting } from '../hooks/data/useAppState';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

export function ParkScreen({ route }: ScreenProps<'Park'>): ReactElement {
  const { urges, reminders } = useApp();
  // Held, so that a sync cannot change the currency under a price being typed.
  const [currency] = useState(useSetting('currency'));
  const defaultCoolHours = useSetting('defaultCoolHours');
  const category = useCategory(route.params?.categoryId);
  return (
    <UrgeForm
      title={t('park.title')}
      currency={currency}
      initial={{
        name: '',
        priceMinor: '',
        categoryId: category?.id ?? null,
        note: '',
        coolHours: defaultCoolHours,
      }}
      hasLength
      save={async (details) => {
        await urges.park({ ...details, currency });
        void reminders.askPermission();
      }}
    />
  );
}

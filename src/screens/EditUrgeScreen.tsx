import { useState, type ReactElement } from 'react';

import type { Urge } from '../../shared/records';
import { toMillis } from '../../shared/time';
import { GoneScreen } from '../components/layout/GoneScreen';
import { UrgeForm } from '../components/park/UrgeForm';
import { dayFieldsAt } from '../domain/days/dayFields';
import { changedFields } from '../domain/revisions';
import { decidedAtFor } from '../domain/urges/purchases';
import { itemOfUrge } from '../domain/urges/urgeForm';
import { isDecided, statusAt } from '../domain/urges/urges';
import { useApp, useFormats } from '../hooks/data/useApp';
import { useUrge } from '../hooks/data/useAppState';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

function EditForm({ opened }: { opened: Urge }): ReactElement {
  const { urges, clock } = useApp();
  const formats = useFormats();
  // A timer that ends mid-edit must not take a field away.
  const [wasCooling] = useState(() => statusAt(opened, clock.now()) === 'cooling');
  const { categoryId, coolHours, link = null } = opened;
  const decided = isDecided(opened) ? opened : undefined;
  return (
    <UrgeForm
      title={t('park.editTitle')}
      initial={{
        ...itemOfUrge(opened, formats),
        categoryId,
        starter: null,
        coolHours,
        ...(decided && dayFieldsAt(decided.decidedAt)),
      }}
      parkedAt={toMillis(opened.parkedAt)}
      hasLength={wasCooling}
      decided={decided}
      save={(details, picked) => {
        const changes = changedFields(details, { ...opened, link });
        const { priceMinor, currency } = details;
        // An amount means nothing without its currency, so the two are saved together.
        const isRepriced = 'priceMinor' in changes || 'currency' in changes;
        const day = decided &&
          picked && { decidedAt: decidedAtFor(decided, decided.status, picked, clock.now()) };
        return urges.edit(opened, {
          ...changes,
          ...(isRepriced && { priceMinor, currency }),
          ...day,
        });
      }}
    />
  );
}

export function EditUrgeScreen({ route }: ScreenProps<'EditUrge'>): ReactElement {
  // The form keeps the urge as it was opened, and its typing, whatever happens to it elsewhere.
  const [opened] = useState(useUrge(route.params.id));
  return opened ? <EditForm opened={opened} /> : <GoneScreen subject="urge" />;
}

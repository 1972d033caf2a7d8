import { useState, type ReactElement } from 'react';

import { AlreadyWaiting } from '../components/park/AlreadyWaiting';
import { ArrivalNotice } from '../components/park/ArrivalNotice';
import { DraftNotice } from '../components/park/DraftNotice';
import { UrgeForm } from '../components/park/UrgeForm';
import { useArrival } from '../components/park/useArrival';
import { emptyItem, hasText, urgeFieldsSchema, type UrgeFields } from '../domain/urges/urgeForm';
import { useApp } from '../hooks/data/useApp';
import { useCategory, useSetting } from '../hooks/data/useAppState';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

/** The stored draft, without a category or a length that has gone since. */
function useDraft(blank: UrgeFields): UrgeFields | undefined {
  const { parkDraft, recordsStore, pro } = useApp();
  const [draft] = useState(() => {
    const { data: stored } = urgeFieldsSchema.safeParse(parkDraft.read());
    if (!stored) return undefined;
    const { categoryId, coolHours } = stored;
    return {
      ...stored,
      ...(blank.categoryId && { starter: null }),
      categoryId:
        blank.categoryId ??
        recordsStore.getState().categoryByMember.get(categoryId ?? '')?.id ??
        null,
      coolHours: pro.allows({ to: 'coolFor', hours: coolHours }) ? coolHours : blank.coolHours,
    };
  });
  return draft;
}

export function ParkScreen({ route }: ScreenProps<'Park'>): ReactElement {
  const { urges, reminders, parkDraft } = useApp();
  const blank: UrgeFields = {
    ...emptyItem(useSetting('currency')),
    categoryId: useCategory(route.params?.categoryId)?.id ?? null,
    starter: null,
    coolHours: useSetting('defaultCoolHours'),
  };
  const draft = useDraft(blank);
  const arrival = useArrival(route.params);
  // Filled from the first frame. With a draft in the way, the form asks instead.
  const [initial] = useState(draft ?? { ...blank, ...arrival?.fields });
  return (
    <UrgeForm
      title={t('park.title')}
      initial={initial}
      hasLength
      hasUnsavedText={hasText}
      onDiscard={() => parkDraft.keep(null)}
      save={async (details) => {
        await urges.park(details);
        parkDraft.keep(null);
        void reminders.askPermission();
      }}>
      <ArrivalNotice arrival={arrival} />
      <DraftNotice blank={blank} draftName={draft?.name} />
      <AlreadyWaiting />
    </UrgeForm>
  );
}

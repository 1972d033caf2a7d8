import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';

import type { Urge } from '../../../shared/records';
import { findRepeats } from '../../domain/history/repeats';
import { priceOf } from '../../domain/money/amounts';
import type { UrgeFields } from '../../domain/urges/urgeForm';
import { isDecided } from '../../domain/urges/urges';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { useReadyToSearch } from '../history/useReadyToSearch';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  onChoose(urge: Urge): void;
}

function EarlierUrge({ urge, onChoose }: Props & { urge: Urge }): ReactElement {
  const { clock } = useApp();
  const formats = useFormats();
  const at = urge.decidedAt ?? urge.parkedAt;
  const isThisYear = new Date(at).getFullYear() === new Date(clock.now()).getFullYear();
  const what = t(`park.earlier.${isDecided(urge) ? urge.status : 'waiting'}`, {
    day: formats.time(at, isThisYear ? 'day' : 'date'),
    price: formats.money(priceOf(urge)),
  });
  return (
    <Touchable
      aria-label={t('park.earlier.fill', { name: urge.name, what })}
      className="max-w-[16rem] justify-center rounded-button bg-raised px-md py-xs"
      onPress={() => onChoose(urge)}>
      <Text variant="label" numberOfLines={1}>
        {urge.name}
      </Text>
      <Text variant="small" tone="muted" tabular>
        {what}
      </Text>
    </Touchable>
  );
}

/** Urges like the name being typed, until there is a price. */
export function EarlierUrges({ onChoose }: Props): ReactElement | null {
  const urgeIndex = useRecords((state) => state.urgeIndex);
  const typed = useDeferredValue(
    useWatch({
      compute: ({ name, price }: UrgeFields) =>
        price.text === '' && price.offered.length === 0 ? name : '',
    })
  );
  useReadyToSearch(urgeIndex.decided);
  const repeats = useMemo(() => findRepeats(urgeIndex, typed), [urgeIndex, typed]);
  if (repeats.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-lg"
      contentContainerClassName="gap-sm px-lg">
      {repeats.map((urge) => (
        <EarlierUrge key={urge.id} urge={urge} onChoose={onChoose} />
      ))}
    </ScrollView>
  );
}

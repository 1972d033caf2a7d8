import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Urge } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useBuyingEffect } from './useBuyingEffect';
import { t } from '../../i18n';
import { ShopRow } from '../park/ShopButton';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Choice } from './Choice';
import { OpenUrge } from './OpenUrge';
import { UrgeSummary } from './UrgeSummary';
import { useCategoryLabel } from './useCategoryLabel';
import { WaitAgainButton } from './WaitAgainButton';

/** Answers the tap in the moment before the list drops the card. */
function FadesOnceChanged({ urge, children }: { urge: Urge; children: ReactNode }): ReactElement {
  const isLeaving = useRecords((state) => state.urges.get(urge.id) !== urge);
  return (
    <Card
      flush
      testID="urge-row"
      aria-busy={isLeaving}
      className={isLeaving ? 'mb-sm opacity-40' : 'mb-sm'}>
      {children}
    </Card>
  );
}

export const ReadyCard = memo(function ReadyCard({ urge }: { urge: Urge }): ReactElement {
  const { urges } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  return (
    <FadesOnceChanged urge={urge}>
      <OpenUrge urge={urge} state={[t('urge.status.ready'), urge.note].filter(Boolean).join(', ')}>
        {/* The shop has a row of its own. */}
        <UrgeSummary urge={urge} caption={useCategoryLabel(urge) ?? ''} />
        {urge.note !== null && (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={3}
            className="border-l-2 border-raised pl-[12px]">
            {urge.note}
          </Text>
        )}
      </OpenUrge>
      {/* The list reuses cards. The key stops a press begun on one urge from ending on another. */}
      <View key={urge.id} className="flex-row flex-wrap gap-sm px-md pb-[12px]">
        <Choice
          className="shrink grow basis-[7rem]"
          kind="tinted"
          label={t('decide.letGo')}
          about={urge.name}
          effect={t('decide.keeps', { amount: formats.money(priceOf(urge)) })}
          onPress={() => void runAction(urges.decide(urge, 'kept'))}
        />
        <Choice
          className="shrink grow basis-[7rem]"
          kind="secondary"
          label={t('decide.buy')}
          about={urge.name}
          effect={useBuyingEffect(urge)}
          onPress={() => void runAction(urges.decide(urge, 'bought'))}
        />
      </View>
      {urge.link && <ShopRow key={`shop ${urge.id}`} link={urge.link} />}
      <WaitAgainButton key={`wait ${urge.id}`} urge={urge} />
    </FadesOnceChanged>
  );
});

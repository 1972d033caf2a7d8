import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useApp, useFormats } from '../../hooks/data/useApp';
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

const HALF_A_ROW = 'shrink grow basis-[7rem]';

/** Apart from its card, so that a change to the streak redraws only this. */
function BuyChoice({ urge, onPress }: { urge: Urge; onPress(): void }): ReactElement {
  return (
    <Choice
      className={HALF_A_ROW}
      labelVariant="choice"
      kind="secondary"
      label={t('decide.buy')}
      about={urge.name}
      effect={useBuyingEffect(urge)}
      onPress={onPress}
    />
  );
}

export const ReadyCard = memo(function ReadyCard({ urge }: { urge: Urge }): ReactElement {
  const { urges } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  return (
    <Card flush testID="urge-row" className="mb-sm">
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
          className={HALF_A_ROW}
          labelVariant="choice"
          kind="tinted"
          label={t('decide.letGo')}
          about={urge.name}
          effect={t('decide.keeps', { amount: formats.money(priceOf(urge)) })}
          onPress={() => void runAction(urges.decide(urge, 'kept'))}
        />
        <BuyChoice urge={urge} onPress={() => void runAction(urges.decide(urge, 'bought'))} />
      </View>
      {urge.link && <ShopRow key={`shop ${urge.id}`} link={urge.link} />}
      <WaitAgainButton key={`wait ${urge.id}`} urge={urge} />
    </Card>
  );
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { xpForKeeping } from '../../domain/progress/levels';
import { endOfNextWait, type Decision } from '../../domain/urges/urges';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useClose } from '../../hooks/platform/useClose';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Choice } from './Choice';
import { useBuyingEffect } from './useBuyingEffect';

function WaitAgainChoice({ urge }: { urge: Urge }): ReactElement {
  const { urges } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  const defaultCoolHours = useSetting('defaultCoolHours');
  const time = useNow((now) => formats.time(endOfNextWait(urge, defaultCoolHours, now), 'moment'));
  return (
    <Choice
      className="shrink grow basis-[7rem]"
      kind="secondary"
      label={t('decide.waitAgain')}
      effect={t('decide.waitsUntil', { time })}
      onPress={() => void runAction(urges.waitAgain(urge))}
    />
  );
}

/** What can be decided about a waiting urge. */
export function UrgeChoices({ urge, isReady }: { urge: Urge; isReady: boolean }): ReactElement {
  const { urges } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  const close = useClose();
  const buyingEffect = useBuyingEffect(urge);
  const decide = (decision: Decision): void =>
    void runAction(urges.decide(urge, decision).then(close));

  return (
    // The key stops a press begun while cooling from ending on a ready urge's button.
    <View key={String(isReady)} className="flex-row flex-wrap gap-x-sm gap-y-md">
      <Choice
        className="w-full"
        label={t(isReady ? 'decide.letGo' : 'decide.letGoNow')}
        effect={t('decide.keepsWithXp', {
          amount: formats.money(priceOf(urge)),
          xp: xpForKeeping(urge),
        })}
        onPress={() => decide('kept')}
      />
      {isReady && (
        <>
          <Choice
            className="shrink grow basis-[7rem]"
            kind="secondary"
            label={t('decide.buy')}
            effect={buyingEffect}
            onPress={() => decide('bought')}
          />
          <WaitAgainChoice urge={urge} />
        </>
      )}
    </View>
  );
}

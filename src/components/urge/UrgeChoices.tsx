import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge, UrgeStatus } from '../../../shared/records';
import { xpForKeeping } from '../../domain/progress/levels';
import { priceOf } from '../../domain/money/amounts';
import { wasNeverParked } from '../../domain/urges/purchases';
import { canUndo, endOfNextWait, type Decision } from '../../domain/urges/urges';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useBuyingEffect } from './useBuyingEffect';
import { useClose } from '../../hooks/platform/useClose';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Choice } from './Choice';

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

function UndoChoice({ urge }: { urge: Urge }): ReactElement | null {
  const { urges } = useApp();
  const runAction = useRunAction();
  const close = useClose();
  const isRemoved = wasNeverParked(urge);
  if (!useNow((now) => canUndo(urge, now))) return null;
  return (
    <Choice
      kind="secondary"
      label={t('decide.undo')}
      effect={t(isRemoved ? 'decide.undoRemoves' : 'decide.undoReopens')}
      onPress={() => void runAction(urges.undo(urge).then(() => isRemoved && close()))}
    />
  );
}

export function UrgeChoices({ urge, status }: { urge: Urge; status: UrgeStatus }): ReactElement {
  const { urges } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  const close = useClose();
  const buyingEffect = useBuyingEffect(urge);
  const decide = (decision: Decision): void =>
    void runAction(urges.decide(urge, decision).then(close));

  if (status === 'kept' || status === 'bought') return <UndoChoice urge={urge} />;
  return (
    // The key stops a press begun while cooling from ending on a ready urge's button.
    <View key={status} className="flex-row flex-wrap gap-x-sm gap-y-md">
      <Choice
        className="w-full"
        label={t(status === 'ready' ? 'decide.letGo' : 'decide.letGoNow')}
        effect={t('decide.keepsWithXp', {
          amount: formats.money(priceOf(urge)),
          xp: xpForKeeping(urge),
        })}
        onPress={() => decide('kept')}
      />
      {status === 'ready' && (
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

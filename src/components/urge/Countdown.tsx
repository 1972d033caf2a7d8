import type { ReactElement } from 'react';

import type { Urge } from '../../../shared/records';
import { countdownText, percentWaited, secondsLeft } from '../../domain/urges/countdown';
import { useNow } from '../../hooks/time/useNow';
import { BigFigure } from '../ui/BigFigure';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';

/** The only thing that redraws each second. Screen readers get the time left from its parent. */
export function Countdown({ urge, big }: { urge: Urge; big?: boolean }): ReactElement {
  const text = useNow((now) => countdownText(secondsLeft(urge, now)));
  return big ? (
    <BigFigure aria-hidden testID="countdown" tone="accent">
      {text}
    </BigFigure>
  ) : (
    <Text aria-hidden testID="countdown" variant="strong" tone="accent" tabular>
      {text}
    </Text>
  );
}

export function WaitMeter({ urge, thin }: { urge: Urge; thin?: boolean }): ReactElement {
  return <Meter thin={thin} percent={useNow((now) => percentWaited(urge, now))} />;
}

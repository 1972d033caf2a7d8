import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge } from '../../../shared/records';
import { useTimeLeft } from '../../hooks/time/useTimeLeft';
import { Card } from '../ui/Card';
import { Countdown, WaitMeter } from './Countdown';
import { OpenUrge } from './OpenUrge';
import { UrgeSummary } from './UrgeSummary';

export const CoolingCard = memo(function CoolingCard({ urge }: { urge: Urge }): ReactElement {
  return (
    <Card flush testID="urge-row" className="mb-sm">
      <OpenUrge urge={urge} state={useTimeLeft(urge)}>
        <UrgeSummary urge={urge} />
        <View className="flex-row items-center gap-md">
          <View className="flex-1">
            <WaitMeter urge={urge} thin />
          </View>
          <Countdown urge={urge} />
        </View>
      </OpenUrge>
    </Card>
  );
});

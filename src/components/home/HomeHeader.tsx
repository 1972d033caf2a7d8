import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { levelProgress } from '../../domain/progress/levels';
import { useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { HistoryIcon } from '../ui/icons';
import { TabTitle } from '../layout/TabTitle';
import { HomeNotices } from './HomeNotices';
import { KeptTotal } from './KeptTotal';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const level = useRecords((state) => levelProgress(state.totals.xp).level);
  return (
    <View className="pb-sm">
      <TabTitle
        title={t('home.title')}
        badge={<Badge label={t('level.name', { level })} />}
        action={
          <Button
            kind="link"
            glyph={HistoryIcon}
            label={t('home.history')}
            onPress={() => navigation.navigate('History')}
          />
        }
      />
      <View className="gap-sm">
        <HomeNotices />
        <KeptTotal />
      </View>
    </View>
  );
}

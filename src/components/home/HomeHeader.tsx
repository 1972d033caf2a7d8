import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { HistoryIcon } from '../ui/icons';
import { TabTitle } from '../layout/TabTitle';
import { HomeNotices } from './HomeNotices';
import { KeptTotal } from './KeptTotal';

export function HomeHeader(): ReactElement {
  useLanguage();
  const navigation = useNavigation();
  return (
    <View>
      <TabTitle
        title={t('home.title')}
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

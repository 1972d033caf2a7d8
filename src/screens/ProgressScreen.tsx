import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '../components/layout/Screen';
import { TabTitle } from '../components/layout/TabTitle';
import { LevelCard } from '../components/progress/LevelCard';
import { ProgressDetails } from '../components/progress/ProgressDetails';
import { ProgressTotal } from '../components/progress/ProgressTotal';
import { t } from '../i18n';

export function ProgressScreen(): ReactElement {
  return (
    <Screen>
      {/* It may hold no button, and the keyboard must still be able to scroll it. */}
      <ScrollView tabIndex={0} contentContainerClassName="px-lg pb-lg">
        <TabTitle title={t('tabs.Progress')} />

        <View className="gap-sm">
          <ProgressTotal />
          <ProgressDetails />
          <LevelCard />
        </View>
      </ScrollView>
    </Screen>
  );
}

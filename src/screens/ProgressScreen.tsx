import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Loading } from '../components/ui/Loading';
import { Screen } from '../components/layout/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { TabTitle } from '../components/layout/TabTitle';
import { KeptByMonth } from '../components/progress/KeptByMonth';
import { ProgressStats } from '../components/progress/ProgressStats';
import { useRecords } from '../hooks/data/useAppState';
import { t } from '../i18n';

export function ProgressScreen(): ReactElement {
  const isLoaded = useRecords((state) => state.isLoaded);
  return (
    <Screen>
      {/* It may hold no button, and the keyboard must still be able to scroll it. */}
      <ScrollView tabIndex={0} contentContainerClassName="px-lg pb-lg">
        <TabTitle title={t('tabs.Progress')} />
        {isLoaded ? (
          <>
            <ProgressStats />
            <SectionTitle title={t('progress.byMonth')} />
            <KeptByMonth />
          </>
        ) : (
          <Loading />
        )}
      </ScrollView>
    </Screen>
  );
}

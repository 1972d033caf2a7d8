import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Screen } from '../components/layout/Screen';
import { TabTitle } from '../components/layout/TabTitle';
import { BackupSection } from '../components/settings/BackupSection';
import { ColorModeRow } from '../components/settings/ColorModeRow';
import { CurrencyRow } from '../components/settings/CurrencyRow';
import { DataSection } from '../components/settings/DataSection';
import { DefaultLengthRow } from '../components/settings/DefaultLengthRow';
import { LanguageRow } from '../components/settings/LanguageRow';
import { NotificationBanner } from '../components/settings/NotificationBanner';
import { ProSection } from '../components/settings/ProSection';
import { RemindersSection } from '../components/settings/RemindersSection';
import { Section } from '../components/settings/Section';
import { ThemeRow } from '../components/settings/ThemeRow';
import { useIsPastFirstFrame } from '../hooks/time/useOneStepBehind';
import { t } from '../i18n';

export function SettingsScreen(): ReactElement {
  const isPastFirstFrame = useIsPastFirstFrame();
  return (
    <Screen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-lg pb-lg">
        <TabTitle title={t('tabs.Settings')} />
        <NotificationBanner />
        <Section title={t('settings.preferences')}>
          <CurrencyRow />
          <DefaultLengthRow />
          <LanguageRow />
        </Section>
        <RemindersSection />
        {isPastFirstFrame && (
          <>
            <BackupSection />
            <DataSection />
            <Section title={t('settings.appearance')}>
              <ColorModeRow />
              <ThemeRow />
            </Section>
            <ProSection />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

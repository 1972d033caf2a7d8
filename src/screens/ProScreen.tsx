import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { HeaderBar } from '../components/layout/HeaderBar';
import { Icon } from '../components/ui/Icon';
import { CheckIcon, SparklesIcon } from '../components/ui/icons';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { Text } from '../components/ui/Text';
import { useIsPro } from '../hooks/data/useAppState';
import { useClose } from '../hooks/platform/useClose';
import { useUnlockPro } from '../hooks/data/useUnlockPro';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

const UNLOCKS = ['categories', 'themes', 'backup', 'lengths', 'export'] as const;

export function ProScreen({ route }: ScreenProps<'Pro'>): ReactElement {
  const isPro = useIsPro();
  const close = useClose();
  const cameFor = UNLOCKS.find((name) => name === route.params?.for);
  const { underWay, unlock } = useUnlockPro();

  useEffect(() => {
    if (isPro) close();
  }, [isPro, close]);

  return (
    <Screen header={<HeaderBar title={t('pro.title')} closeLabel={t('common.close')} />}>
      <ScrollBody>
        <EmptyState
          glyph={SparklesIcon}
          title={t(cameFor ? `pro.unlocks.${cameFor}` : 'pro.headline')}
          help={cameFor && t(`pro.cameFor.${cameFor}`)}
        />
        <Card className="gap-md">
          <Text variant="label" tone="muted">
            {t(cameFor ? 'pro.alsoIncluded' : 'pro.included')}
          </Text>
          {UNLOCKS.filter((name) => name !== cameFor).map((unlocked) => (
            <View key={unlocked} className="flex-row items-center gap-[12px]">
              <Icon glyph={CheckIcon} tone="accent" />
              <Text className="flex-1">{t(`pro.unlocks.${unlocked}`)}</Text>
            </View>
          ))}
        </Card>
        <View className="mt-auto gap-sm">
          <Text variant="strong" className="text-center">
            {t('pro.terms')}
          </Text>
          <Text variant="caption" tone="muted" className="pb-sm text-center">
            {t('pro.noPayment')}
          </Text>
          <Button label={t('pro.buy')} busy={underWay === 'buy'} onPress={() => unlock('buy')} />
          <Button
            kind="secondary"
            label={t('pro.restore')}
            busy={underWay === 'restore'}
            onPress={() => unlock('restore')}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}

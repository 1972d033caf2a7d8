import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { HeaderBar } from '../components/common/HeaderBar';
import { Icon } from '../components/common/Icon';
import { CheckIcon, SparklesIcon } from '../components/common/icons';
import { Screen } from '../components/common/Screen';
import { ScrollBody } from '../components/common/ScrollBody';
import { Text } from '../components/common/Text';
import { useIsPro } from '../hooks/useAppState';
import { useClose } from '../hooks/useClose';
import { useUnlockPro } from '../hooks/useUnlockPro';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

const UNLOCKS = ['categories', 'themes', 'backup', 'lengths', 'export'] as const;

export function ProScreen({ route }: ScreenProps<'Pro'>): ReactElement {
  const isPro = useIsPro();
  const close = useClose();
  const { underWay, unlock } = useUnlockPro();

  useEffect(() => {
    if (isPro) close();
  }, [isPro, close]);

  return (
    <Screen header={<HeaderBar title={t('pro.title')} closeLabel={t('common.close')} />}>
      <ScrollBody>
        <EmptyState
          glyph={SparklesIcon}
          title={t(route.params?.for === 'category' ? 'pro.atCategoryLimit' : 'pro.headline')}
          help={t('pro.terms')}
        />
        <Card className="gap-md">
          {UNLOCKS.map((unlocked) => (
            <View key={unlocked} className="flex-row items-center gap-[12px]">
              <Icon glyph={CheckIcon} tone="accent" />
              <Text className="flex-1">{t(`pro.unlocks.${unlocked}`)}</Text>
            </View>
          ))}
        </Card>
        <View className="mt-auto gap-sm">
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

import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/data/useApp';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { CloseIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { SaveCopyButton } from './SaveCopyButton';
import { useInstall } from './useInstall';
import { useIsAtRisk } from './useIsAtRisk';

/** Below the urges, so that it moves no card. It stays until the user has answered it. */
export function EvictionNotice(): ReactElement | null {
  const { safekeeping } = useApp();
  const runAction = useRunAction();
  const wasTold = useStore(safekeeping.store, (state) => state.wasTold);
  const isDue = useIsAtRisk() && !wasTold;
  const [install, steps] = useInstall();
  // The browser may have agreed to keep the data since launch.
  useEffect(() => void (isDue && safekeeping.refresh()), [isDue, safekeeping]);
  return (
    <>
      {isDue && (
        <Card flush testID="eviction-notice" className="mt-md">
          <View className="flex-row items-center pl-md">
            <Text variant="strong" level={2} className="flex-1">
              {t('eviction.title')}
            </Text>
            <IconButton
              glyph={CloseIcon}
              label={t('eviction.dismiss')}
              onPress={() => void runAction(safekeeping.dismissNotice())}
            />
          </View>
          <Text variant="caption" tone="muted" className="px-md">
            {t('eviction.body')}
          </Text>
          <View className="flex-row flex-wrap gap-sm p-md">
            <Button
              kind="secondary"
              className="grow"
              label={t('eviction.install')}
              onPress={install}
            />
            <SaveCopyButton className="grow" />
          </View>
        </Card>
      )}
      {steps}
    </>
  );
}

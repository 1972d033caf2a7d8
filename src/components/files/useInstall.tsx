import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { SaveCopyButton } from './SaveCopyButton';

/** Shows the browser's own prompt, or else a dialog with the steps, which the caller draws. */
export function useInstall(): [install: () => void, steps: ReactElement | null] {
  const { safekeeping } = useApp();
  const runAction = useRunAction();
  const [showsSteps, setShowsSteps] = useState(false);
  const close = (): void => setShowsSteps(false);
  return [
    () => void runAction(safekeeping.install().then((wasPrompted) => setShowsSteps(!wasPrompted))),
    showsSteps ? (
      <Dialog title={t('eviction.howTitle')} onClose={close}>
        <Text>{t('eviction.howOnIphone')}</Text>
        <Text>{t('eviction.howElsewhere')}</Text>
        <Text tone="muted" className="pb-sm">
          {t('eviction.startsEmpty')}
        </Text>
        <SaveCopyButton />
        <Button kind="link" label={t('common.close')} onPress={close} />
      </Dialog>
    ) : null,
  ];
}

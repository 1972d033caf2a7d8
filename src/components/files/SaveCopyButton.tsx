import type { ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useBusyAction } from '../../hooks/data/useBusyAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';

export function SaveCopyButton({ className }: { className?: string }): ReactElement {
  const [isSaving, save] = useBusyAction(useApp().files.saveCopy);
  return (
    <Button
      kind="secondary"
      className={className}
      label={t('files.saveCopy')}
      busy={isSaving}
      onPress={() => void save()}
    />
  );
}

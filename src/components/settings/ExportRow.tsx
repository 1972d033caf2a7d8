import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useAllows } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useWithPro } from '../../hooks/data/useWithPro';
import { t } from '../../i18n';
import { Row } from './Row';

export function ExportRow(): ReactElement {
  const { exportCsv } = useApp();
  const runAction = useRunAction();
  const withPro = useWithPro();
  const [isWorking, setIsWorking] = useState(false);

  async function run(): Promise<void> {
    setIsWorking(true);
    await runAction(exportCsv());
    setIsWorking(false);
  }

  return (
    <Row
      label={t('settings.export')}
      value={isWorking ? t('settings.exporting') : undefined}
      locked={!useAllows({ to: 'export' })}
      onPress={() => !isWorking && withPro({ to: 'export' }, () => void run())}
    />
  );
}

import type { ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useAllows } from '../../hooks/data/useAppState';
import { useBusyAction } from '../../hooks/data/useBusyAction';
import { useWithPro } from '../../hooks/data/useWithPro';
import { t } from '../../i18n';
import { Row } from './Row';

export function ExportRow(): ReactElement {
  const withPro = useWithPro();
  const [isWorking, run] = useBusyAction(useApp().files.exportCsv);
  return (
    <Row
      label={t('settings.export')}
      value={isWorking ? t('settings.exporting') : undefined}
      locked={!useAllows({ to: 'export' })}
      onPress={() => withPro({ to: 'export' }, () => void run())}
    />
  );
}

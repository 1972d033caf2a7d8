import { millisecondsInHour } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';

import { isCoolHours } from '../../../shared/limits';
import { useApp } from '../../hooks/data/useApp';
import { useAllows, useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useWithPro } from '../../hooks/data/useWithPro';
import { t } from '../../i18n';
import { durationText } from '../../i18n/durations';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { LengthField } from '../forms/LengthField';
import { Row } from './Row';

export function DefaultLengthRow(): ReactElement {
  const { changeSettings } = useApp();
  const withPro = useWithPro();
  const runAction = useRunAction();
  const canChoose = useAllows({ to: 'chooseLength' });
  const defaultCoolHours = useSetting('defaultCoolHours');
  const [draft, setDraft] = useState<number | null>(null);
  const close = (): void => setDraft(null);
  return (
    <>
      <Row
        label={t('settings.defaultLength')}
        value={durationText(defaultCoolHours * millisecondsInHour)}
        locked={!canChoose}
        onPress={() => withPro({ to: 'chooseLength' }, () => setDraft(defaultCoolHours))}
      />
      {draft !== null && (
        <Dialog
          title={t('settings.defaultLength')}
          body={t('settings.defaultLengthHelp')}
          onClose={close}>
          <LengthField value={draft} onChange={setDraft} />
          <Button kind="secondary" className="mt-sm" label={t('common.cancel')} onPress={close} />
          <Button
            label={t('common.save')}
            onPress={() =>
              isCoolHours(draft) &&
              void runAction(changeSettings({ defaultCoolHours: draft })).then(close)
            }
          />
        </Dialog>
      )}
    </>
  );
}

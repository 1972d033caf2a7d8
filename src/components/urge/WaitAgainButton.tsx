import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';

import type { Urge } from '../../../shared/records';
import { hasTimeLeft } from '../../domain/urges/urges';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { durationText } from '../../i18n/durations';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A ready card's third choice, on one quiet line with what it does. */
export function WaitAgainButton({ urge }: { urge: Urge }): ReactElement {
  const { urges } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  const length = useSetting('defaultCoolHours') * millisecondsInHour;
  const effect = useNow((now) => hasTimeLeft(urge, now))
    ? t('decide.resumes', { time: formats.time(urge.endsAt, 'moment') })
    : t('decide.waitsFor', { time: durationText(length) });
  return (
    <Touchable
      aria-label={t('common.actionOn', { action: t('decide.waitAgain'), name: urge.name })}
      accessibilityHint={effect}
      className="flex-row flex-wrap content-center items-center justify-between gap-x-md rounded-b-card border-t border-raised px-md py-xs"
      onPress={() => void runAction(urges.waitAgain(urge))}>
      <Text variant="label" tone="muted">
        {t('decide.waitAgain')}
      </Text>
      <Text variant="small" tone="muted">
        {effect}
      </Text>
    </Touchable>
  );
}

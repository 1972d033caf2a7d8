import { memo, type ReactElement } from 'react';

import { canUndo, type DecidedUrge } from '../../domain/urges/urges';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { OpenUrge } from './OpenUrge';
import { UrgeSummary } from './UrgeSummary';

function UndoButton({ urge }: { urge: DecidedUrge }): ReactElement {
  const { urges } = useApp();
  const runAction = useRunAction();
  return (
    <Button
      kind="link"
      className="border-t border-raised"
      label={t('decide.undo')}
      about={urge.name}
      onPress={() => void runAction(urges.undo(urge))}
    />
  );
}

interface Props {
  urge: DecidedUrge;
  /** `day` leaves out the year, for a list that has it in its headings. */
  dateStyle?: 'day' | 'date';
}

export const DecidedCard = memo(function DecidedCard({
  urge,
  dateStyle = 'date',
}: Props): ReactElement {
  const formats = useFormats();
  const isUndoable = useNow((now) => canUndo(urge, now));
  const state = t(`urge.decidedOn.${urge.status}`, {
    date: formats.time(urge.decidedAt, dateStyle),
  });
  return (
    <Card flush testID="history-row" className="mb-sm">
      <OpenUrge urge={urge} state={state}>
        <UrgeSummary urge={urge} caption={state} />
      </OpenUrge>
      {isUndoable && <UndoButton key={urge.id} urge={urge} />}
    </Card>
  );
});

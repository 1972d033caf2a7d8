import type { ReactElement } from 'react';

import type { Urge } from '../../../shared/records';
import { wasNeverParked } from '../../domain/urges/purchases';
import { canUndo } from '../../domain/urges/urges';
import { useApp } from '../../hooks/data/useApp';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Choice } from './Choice';

/** A decision's own Undo, for its first 24 hours. */
export function UndoChoice({ urge }: { urge: Urge }): ReactElement | null {
  const { urges } = useApp();
  const runAction = useRunAction();
  if (!useNow((now) => canUndo(urge, now))) return null;
  return (
    <Choice
      kind="secondary"
      label={t('decide.undo')}
      effect={t(wasNeverParked(urge) ? 'decide.undoRemoves' : 'decide.undoReopens')}
      onPress={() => void runAction(urges.undo(urge))}
    />
  );
}

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { canUndo, type DecidedUrge } from '../../domain/urges';
import { useApp, useFormats } from '../../hooks/useApp';
import { useSettling } from '../../hooks/useAppState';
import { useAttempt } from '../../hooks/useAttempt';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { TrashIcon } from '../common/icons';
import { OpenUrge } from './OpenUrge';
import { UrgeSummary } from './UrgeSummary';

function UndoButton({ urge }: { urge: DecidedUrge }): ReactElement {
  const { decisions } = useApp();
  const attempt = useAttempt();
  return (
    <Button
      kind="link"
      className="border-t border-raised"
      label={t('decide.undo')}
      about={urge.name}
      disabled={useSettling()}
      onPress={() => void attempt(decisions.undo(urge))}
    />
  );
}

interface Props {
  urge: DecidedUrge;
  onDelete?(urge: DecidedUrge): void;
}

export const DecidedCard = memo(function DecidedCard({ urge, onDelete }: Props): ReactElement {
  const formats = useFormats();
  const isUndoable = useNow((now) => canUndo(urge, now));
  const state = `${t(`urge.status.${urge.status}`)} · ${formats.time(urge.decidedAt, onDelete ? 'day' : 'date')}`;
  return (
    <Card flush testID="history-row" className="mb-sm">
      <View className="flex-row items-center">
        <OpenUrge urge={urge} state={state} className={onDelete ? '-mr-md flex-1' : 'flex-1'}>
          <UrgeSummary urge={urge} caption={state} compact />
        </OpenUrge>
        {onDelete && (
          <IconButton
            glyph={TrashIcon}
            size={18}
            label={t('common.actionOn', { action: t('common.delete'), name: urge.name })}
            onPress={() => onDelete(urge)}
          />
        )}
      </View>
      {isUndoable && <UndoButton key={urge.id} urge={urge} />}
    </Card>
  );
});

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { priceOf } from '../../domain/money/amounts';
import { canUndo, type DecidedUrge } from '../../domain/urges/urges';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmojiTile } from '../ui/EmojiTile';
import { IconButton } from '../ui/IconButton';
import { TrashIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { OpenUrge } from './OpenUrge';

function UndoButton({ urge }: { urge: DecidedUrge }): ReactElement {
  const { urges } = useApp();
  const runAction = useRunAction();
  return (
    <Button
      kind="link"
      className="w-full border-t border-raised"
      label={t('decide.undo')}
      about={urge.name}
      onPress={() => void runAction(urges.undo(urge))}
    />
  );
}

interface Props {
  urge: DecidedUrge;
  onDelete?(urge: DecidedUrge): void;
}

export const DecidedCard = memo(function DecidedCard({ urge, onDelete }: Props): ReactElement {
  const formats = useFormats();
  const category = useCategory(urge.categoryId);
  const isUndoable = useNow((now) => canUndo(urge, now));
  const state = `${t(`urge.status.${urge.status}`)} · ${formats.time(urge.decidedAt, onDelete ? 'day' : 'date')}`;
  return (
    <Card flush testID="history-row" className="mb-sm flex-row flex-wrap items-center">
      <OpenUrge
        urge={urge}
        state={state}
        className={`flex-1 flex-row items-center ${onDelete ? '-mr-[12px]' : ''}`}>
        <EmojiTile emoji={category?.emoji} />
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-sm">
          <Text variant="strong" numberOfLines={2} className="w-full">
            {urge.name}
          </Text>
          <Text variant="caption" tone="muted">
            {state}
          </Text>
          <Text variant="strong" tone={urge.status === 'kept' ? 'accent' : 'muted'} tabular>
            {formats.money(priceOf(urge))}
          </Text>
        </View>
      </OpenUrge>
      {onDelete && (
        <IconButton
          glyph={TrashIcon}
          size={18}
          label={t('common.actionOn', { action: t('common.delete'), name: urge.name })}
          onPress={() => onDelete(urge)}
        />
      )}
      {isUndoable && <UndoButton key={urge.id} urge={urge} />}
    </Card>
  );
});

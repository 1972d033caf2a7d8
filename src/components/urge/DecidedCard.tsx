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
import { Text } from '../ui/Text';
import { OpenUrge } from './OpenUrge';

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
  const category = useCategory(urge.categoryId);
  const isUndoable = useNow((now) => canUndo(urge, now));
  const state = t(`urge.decidedOn.${urge.status}`, {
    date: formats.time(urge.decidedAt, dateStyle),
  });
  return (
    <Card flush testID="history-row" className="mb-sm">
      <OpenUrge urge={urge} state={state}>
        <View className="flex-row flex-wrap items-center gap-x-[12px] gap-y-xs">
          <EmojiTile emoji={category?.emoji} />
          <View className="shrink grow basis-[5rem]">
            <Text variant="strong" numberOfLines={2}>
              {urge.name}
            </Text>
            <Text variant="caption" tone="muted">
              {state}
            </Text>
          </View>
          <Text
            variant="strong"
            tone={urge.status === 'kept' ? 'accent' : 'muted'}
            tabular
            className="ml-auto">
            {formats.money(priceOf(urge))}
          </Text>
        </View>
      </OpenUrge>
      {isUndoable && <UndoButton key={urge.id} urge={urge} />}
    </Card>
  );
});

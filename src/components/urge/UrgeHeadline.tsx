import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge, UrgeStatus } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Badge } from '../ui/Badge';
import { BigFigure } from '../ui/BigFigure';
import { Card } from '../ui/Card';
import { EmojiTile } from '../ui/EmojiTile';
import { Text } from '../ui/Text';

export function UrgeHeadline({ urge, status }: { urge: Urge; status: UrgeStatus }): ReactElement {
  const formats = useFormats();
  const category = useCategory(urge.categoryId);
  return (
    <Card accented={status === 'ready'} className="gap-sm">
      <View className="flex-row flex-wrap items-start justify-between gap-sm">
        <EmojiTile emoji={category?.emoji} />
        <Badge
          label={t(`urge.status.${status}`)}
          quiet={status === 'cooling' || status === 'bought'}
        />
      </View>
      <View>
        <Text variant="title" level={2}>
          {urge.name}
        </Text>
        <Text tone="muted">{category?.name ?? t('common.uncategorised')}</Text>
      </View>
      <BigFigure>{formats.money(priceOf(urge))}</BigFigure>
    </Card>
  );
}

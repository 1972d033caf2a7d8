import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge, UrgeStatus } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/useApp';
import { useCategory } from '../../hooks/useAppState';
import { t } from '../../i18n';
import { Badge } from '../common/Badge';
import { BigFigure } from '../common/BigFigure';
import { Card } from '../common/Card';
import { EmojiTile } from '../common/EmojiTile';
import { Text } from '../common/Text';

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

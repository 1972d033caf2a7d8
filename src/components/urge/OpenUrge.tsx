import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Urge } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Touchable } from '../ui/Touchable';

interface Props {
  urge: Urge;
  /** Ends the card's one spoken label, such as "2 days 23 hours left". */
  state: string;
  className?: string;
  children: ReactNode;
}

/** The part of a card that opens its urge. */
export function OpenUrge({ urge, state, className = '', children }: Props): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const category = useCategory(urge.categoryId);
  const spoken = [
    urge.name,
    formats.money(priceOf(urge)),
    category?.name ?? t('common.uncategorised'),
    state,
  ];
  return (
    <Touchable
      aria-label={spoken.join(', ')}
      className={`gap-[12px] rounded-card p-md ${className}`}
      onPress={() => navigation.navigate('Urge', { id: urge.id })}>
      {children}
    </Touchable>
  );
}

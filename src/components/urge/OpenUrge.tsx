import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Urge } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { Touchable } from '../ui/Touchable';
import { useUrgeOrigin } from './useUrgeOrigin';

interface Props {
  urge: Urge;
  /** Ends the card's one spoken label, such as "2 days 23 hours left". */
  state: string;
  children: ReactNode;
}

/** The part of a card that opens its urge. */
export function OpenUrge({ urge, state, children }: Props): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const spoken = [urge.name, formats.money(priceOf(urge)), useUrgeOrigin(urge), state];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      dataSet={{ urge: urge.id }}
      className="gap-[12px] rounded-card p-md"
      onPress={() => navigation.navigate('Urge', { id: urge.id })}>
      {children}
    </Touchable>
  );
}

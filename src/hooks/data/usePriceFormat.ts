import { useMemo } from 'react';

import type { PriceFormat } from '../../domain/money/readings';
import { useFormats } from './useApp';
import { useSetting } from './useAppState';

export function usePriceFormat(): PriceFormat {
  const currency = useSetting('currency');
  const { decimalMark } = useFormats();
  return useMemo(() => ({ currency, decimalMark }), [currency, decimalMark]);
}

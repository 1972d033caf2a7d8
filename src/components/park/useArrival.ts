import { useMemo } from 'react';

import { splitShared } from '../../domain/shops/splitShared';
import { itemOfShared, itemOfUrge, type UrgeFields } from '../../domain/urges/urgeForm';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory, useUrge } from '../../hooks/data/useAppState';
import { usePriceFormat } from '../../hooks/data/usePriceFormat';
import type { StackRoutes } from '../../navigation/routes';
import { sharedProblemText } from './sharedProblemText';

/** What Park was opened with. */
export interface Arrival {
  fields: Partial<UrgeFields>;
  problem?: string;
}

/** A link can repeat a parameter, or give it no value. */
const textOf = (parameter: unknown): string =>
  [parameter]
    .flat()
    .filter((part) => typeof part === 'string')
    .join('\n');

export function useArrival(params: StackRoutes['Park'] = {}): Arrival | null {
  const formats = useFormats();
  const format = usePriceFormat();
  const earlier = useUrge(textOf(params.again));
  const categoryId = useCategory(earlier?.categoryId)?.id;
  const { title, text, url } = params;
  return useMemo(() => {
    if (earlier)
      return {
        fields: {
          ...itemOfUrge(earlier, formats),
          ...(categoryId && { categoryId, starter: null }),
        },
      };
    if (!title && !text && !url) return null;
    const shared = splitShared(
      { title: textOf(title), text: textOf(text), url: textOf(url) },
      format
    );
    return {
      fields: shared.problem === 'tooLong' ? {} : itemOfShared(shared, format.currency, formats),
      problem: sharedProblemText(shared, formats),
    };
  }, [earlier, categoryId, title, text, url, format, formats]);
}

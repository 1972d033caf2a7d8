import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { priceOf } from '../../domain/money/amounts';
import type { UrgeFields } from '../../domain/urges/urgeForm';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Banner } from '../ui/Banner';
import { SnowflakeIcon } from '../ui/icons';

/** People share the same page twice, and would then count its price twice. Save still works. */
export function AlreadyWaiting(): ReactElement | null {
  const formats = useFormats();
  const { recordsStore } = useApp();
  // As the form opened, so that the urge does not find itself once it is saved.
  const [{ waiting }] = useState(recordsStore.getState().urgeIndex);
  const link = useWatch<UrgeFields, 'link'>({ name: 'link' });
  const urge = waiting.find((earlier) => earlier.link === link);
  if (!urge) return null;
  const text = t('park.alreadyWaiting', { name: urge.name, price: formats.money(priceOf(urge)) });
  return <Banner glyph={SnowflakeIcon} text={text} />;
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { toMillis } from '../../../shared/time';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Banner } from '../ui/Banner';
import { SnowflakeIcon } from '../ui/icons';

const SHOWN_MS = 6_000;

/** Confirms a park, since the new card may be out of sight at the end of the list. */
export function ParkedNote(): ReactElement | null {
  const formats = useFormats();
  const urge = useStore(useApp().decisions.store, (state) => state.justParked);
  const isFresh = useNow((now) => urge !== null && now - toMillis(urge.parkedAt) < SHOWN_MS);
  if (!useIsFocused() || !urge || !isFresh) return null;
  return (
    <View className="px-md pb-sm">
      <Banner
        glyph={SnowflakeIcon}
        text={t('outcome.parked', { time: formats.time(urge.endsAt, 'moment') })}
      />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Currency } from '../../../shared/currencies';
import type { Month } from '../../domain/history/months';
import { useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { MonthButtons } from './MonthButtons';
import { MonthColumns } from './MonthColumns';
import { useKeptInYear } from './useKeptInYear';
import { YearStepper } from './YearStepper';

export function KeptByMonth({ currency }: { currency: Currency }): ReactElement | null {
  const navigation = useNavigation();
  const decided = useRecords((state) => state.urgeIndex.decided);
  const shown = useKeptInYear(decided, currency);
  if (!shown) return null;
  const open = (month: Month): void => navigation.navigate('History', { month });
  return (
    <View>
      <SectionTitle title={t('progress.byMonth')} />
      <Card className="gap-md">
        <YearStepper {...shown} />
        {shown.most && <MonthColumns months={shown.months} most={shown.most} onOpen={open} />}
        <MonthButtons months={shown.months.filter((month) => month.decided > 0)} onOpen={open} />
      </Card>
    </View>
  );
}

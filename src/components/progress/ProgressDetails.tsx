import { useState, type ReactElement } from 'react';

import type { Currency } from '../../../shared/currencies';
import { ownCurrencyFirst } from '../../domain/money/amounts';
import { useRecords, useSetting } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { EmptyState } from '../ui/EmptyState';
import { ChartIcon } from '../ui/icons';
import { Pill } from '../ui/Pill';
import { KeptByCategory } from './KeptByCategory';
import { KeptByMonth } from './KeptByMonth';
import { PersonalBests } from './PersonalBests';

/** The bests and the charts, in one currency at a time, since nothing is converted. */
export function ProgressDetails(): ReactElement {
  const own = useSetting('currency');
  const kept = useRecords((state) => state.totals.kept);
  const [chosen, choose] = useState<Currency>();
  const currencies = ownCurrencyFirst(kept, own).map((amount) => amount.currency);
  const currency = currencies.find((each) => each === chosen) ?? currencies[0];
  return (
    <>
      {currencies.length > 1 && (
        <ChoiceGroup label={t('progress.chartCurrency')}>
          {currencies.map((each) => (
            <Pill
              key={each}
              label={each}
              selected={each === currency}
              onPress={() => choose(each)}
            />
          ))}
        </ChoiceGroup>
      )}
      <PersonalBests currency={currency ?? own} />
      {currency === undefined ? (
        <EmptyState glyph={ChartIcon} title={t('progress.empty')} help={t('progress.emptyHelp')} />
      ) : (
        <>
          <KeptByMonth currency={currency} />
          <KeptByCategory currency={currency} />
        </>
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { EmptyState } from '../ui/EmptyState';
import { HeaderBar } from './HeaderBar';
import { SearchIcon } from '../ui/icons';
import { Loading } from '../ui/Loading';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** For a link to a record that is not there, or not read yet. */
export function GoneScreen({ subject }: { subject: 'urge' | 'category' }): ReactElement {
  const isLoaded = useRecords((state) => state.isLoaded);
  return (
    <Screen header={<HeaderBar title={t(`${subject}.title`)} />}>
      {isLoaded ? (
        <ScrollBody>
          <EmptyState glyph={SearchIcon} title={t(`${subject}.gone`)} help={t('urge.goneHelp')} />
        </ScrollBody>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

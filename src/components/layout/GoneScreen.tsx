import type { ReactElement } from 'react';

import { useLibrary } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { EmptyState } from '../ui/EmptyState';
import { HeaderBar } from './HeaderBar';
import { SearchIcon } from '../ui/icons';
import { Loading } from '../ui/Loading';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** For a link to a record that is not there, or not read yet. */
export function GoneScreen({ subject }: { subject: 'urge' | 'category' }): ReactElement {
  const isWhole = useLibrary((state) => state.isWhole);
  return (
    <Screen header={<HeaderBar title={t(`${subject}.title`)} />}>
      {isWhole ? (
        <ScrollBody>
          <EmptyState glyph={SearchIcon} title={t(`${subject}.gone`)} help={t('urge.goneHelp')} />
        </ScrollBody>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

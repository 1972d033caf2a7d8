import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { EmptyState } from '../ui/EmptyState';
import { HeaderBar } from './HeaderBar';
import { SearchIcon } from '../ui/icons';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** For a link to a record that is not there. */
export function GoneScreen({ subject }: { subject: 'urge' | 'category' }): ReactElement {
  return (
    <Screen header={<HeaderBar title={t(`${subject}.title`)} />}>
      <ScrollBody>
        <EmptyState glyph={SearchIcon} title={t(`${subject}.gone`)} help={t('urge.goneHelp')} />
      </ScrollBody>
    </Screen>
  );
}

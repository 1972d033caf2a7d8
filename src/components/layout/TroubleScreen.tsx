import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { WarningIcon } from '../ui/icons';

interface Props {
  title: string;
  help: string;
  onRetry(): void;
  children?: ReactNode;
}

/** Needs neither the records nor navigation, since either may be what went wrong. */
export function TroubleScreen({ title, help, onRetry, children }: Props): ReactElement {
  return (
    <ScrollView
      role="main"
      className="bg-page"
      contentContainerClassName="w-full max-w-column grow justify-center self-center p-lg">
      <EmptyState glyph={WarningIcon} level={1} title={title} help={help}>
        <Button className="px-xl" label={t('common.retry')} onPress={onRetry} />
        {children}
      </EmptyState>
    </ScrollView>
  );
}

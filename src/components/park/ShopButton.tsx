import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { shopOf } from '../../../shared/links';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { ExternalLinkIcon } from '../ui/icons';

interface Props {
  link: string;
  /** For a card, where it must not outshine the choices. */
  isQuiet?: boolean;
  className?: string;
}

/** Hands the link to the browser or the shop's app. This app never loads it. */
export function ShopButton({ link, isQuiet, className }: Props): ReactElement {
  const runAction = useRunAction();
  return (
    <Button
      kind={isQuiet ? 'quietLink' : 'link'}
      glyph={ExternalLinkIcon}
      label={t('park.openAt', { shop: shopOf(link) })}
      className={className}
      onPress={() => void runAction(Linking.openURL(link))}
    />
  );
}

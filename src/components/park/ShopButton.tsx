import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { shopOf } from '../../../shared/links';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { ExternalLinkIcon } from '../ui/icons';

/** Hands the link to the browser or the shop's app. This app never loads it. */
export function ShopButton({
  link,
  className,
}: {
  link: string;
  className?: string;
}): ReactElement {
  const runAction = useRunAction();
  return (
    <Button
      kind="link"
      glyph={ExternalLinkIcon}
      label={t('park.openAt', { shop: shopOf(link) })}
      className={className}
      onPress={() => void runAction(Linking.openURL(link))}
    />
  );
}

import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { shopOf } from '../../../shared/links';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ExternalLinkIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Hands the link to the browser or the shop's app. This app never loads it. */
function useShop(link: string): { label: string; open(): void } {
  const runAction = useRunAction();
  return {
    label: t('park.openAt', { shop: shopOf(link) }),
    open: () => void runAction(Linking.openURL(link)),
  };
}

export function ShopButton({
  link,
  className,
}: {
  link: string;
  className?: string;
}): ReactElement {
  const { label, open } = useShop(link);
  return (
    <Button
      kind="link"
      glyph={ExternalLinkIcon}
      label={label}
      className={className}
      onPress={open}
    />
  );
}

/** For a card, where it must not outshine the choices. */
export function ShopRow({ link }: { link: string }): ReactElement {
  const { label, open } = useShop(link);
  return (
    <Touchable
      aria-label={label}
      className="flex-row items-center justify-between gap-md border-t border-raised px-md py-xs"
      onPress={open}>
      <Text variant="label" tone="muted" className="shrink">
        {label}
      </Text>
      <Icon glyph={ExternalLinkIcon} size={16} />
    </Touchable>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsPro } from '../../hooks/data/useAppState';
import { useUnlockPro } from '../../hooks/data/useUnlockPro';
import { t } from '../../i18n';
import { Icon } from '../ui/Icon';
import { CheckIcon } from '../ui/icons';
import { Row } from './Row';
import { Section } from './Section';

export function ProSection(): ReactElement {
  const navigation = useNavigation();
  const { unlock } = useUnlockPro();
  const isPro = useIsPro();

  return (
    <Section title={t('pro.title')}>
      {isPro ? (
        <Row label={t('settings.proOn')} help={t('settings.proOnHelp')}>
          <Icon glyph={CheckIcon} tone="accent" />
        </Row>
      ) : (
        <Row
          tone="accent"
          label={t('settings.getPro')}
          help={t('pro.terms')}
          onPress={() => navigation.navigate('Pro')}
        />
      )}
      {!isPro && <Row label={t('settings.restorePurchase')} onPress={() => unlock('restore')} />}
    </Section>
  );
}

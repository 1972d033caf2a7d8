import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import type { Outcome } from '../../store/feedback/outcome';
import { ShopButton } from '../park/ShopButton';
import { Button } from '../ui/Button';

const BELOW_A_RULE = 'border-t border-raised';

/** The step that the user is likely to want next, if there is one. */
export function FollowUp({ outcome }: { outcome: Outcome }): ReactElement | null {
  const navigation = useNavigation();
  if (outcome.kind === 'bought' && outcome.urge.link) {
    return <ShopButton link={outcome.urge.link} className={BELOW_A_RULE} />;
  }
  if (outcome.kind !== 'categoryAdded' || !outcome.startsNow) return null;
  return (
    <Button
      kind="link"
      className={BELOW_A_RULE}
      label={t('outcome.setStart')}
      onPress={() => navigation.navigate('EditCategory', { id: outcome.id })}
    />
  );
}

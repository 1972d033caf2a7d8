import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import type { Outcome } from '../../store/feedback/outcome';
import { Button } from '../ui/Button';

/** The step that the user is likely to want next, if there is one. */
export function FollowUp({ outcome }: { outcome: Outcome }): ReactElement | null {
  const navigation = useNavigation();
  if (outcome.kind !== 'categoryAdded' || !outcome.startsNow) return null;
  return (
    <Button
      kind="link"
      className="border-t border-raised"
      label={t('outcome.setStart')}
      onPress={() => navigation.navigate('EditCategory', { id: outcome.id })}
    />
  );
}

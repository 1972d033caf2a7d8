import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge } from '../../../shared/records';
import { wasNeverParked } from '../../domain/urges/purchases';
import { useApp } from '../../hooks/data/useApp';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { DeleteUrgeDialog } from './DeleteUrgeDialog';

/** The quiet ways to say that the record is not what happened. */
export function UrgeCorrections({ urge }: { urge: Urge }): ReactElement {
  const navigation = useNavigation();
  const { urges } = useApp();
  const runAction = useRunAction();
  const [toDelete, setToDelete] = useState<Urge | null>(null);
  return (
    <View className="-mx-sm flex-row flex-wrap justify-between">
      {urge.status !== 'bought' && (
        <Button
          kind="quietLink"
          label={t(urge.status === 'kept' ? 'decide.boughtAfterAll' : 'decide.alreadyBought')}
          onPress={() => navigation.navigate('BoughtUrge', { id: urge.id })}
        />
      )}
      {urge.status === 'bought' && !wasNeverParked(urge) && (
        <Button
          kind="quietLink"
          label={t('decide.notBought')}
          onPress={() => void runAction(urges.edit(urge, { status: 'kept' }))}
        />
      )}
      <Button kind="dangerLink" label={t('common.delete')} onPress={() => setToDelete(urge)} />
      {toDelete && <DeleteUrgeDialog urge={toDelete} onClose={() => setToDelete(null)} />}
    </View>
  );
}

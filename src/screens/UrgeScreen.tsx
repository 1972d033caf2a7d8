import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge } from '../../shared/records';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { GoneScreen } from '../components/layout/GoneScreen';
import { HeaderBar } from '../components/layout/HeaderBar';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { Text } from '../components/ui/Text';
import { DeleteUrgeDialog } from '../components/urge/DeleteUrgeDialog';
import { UrgeChoices } from '../components/urge/UrgeChoices';
import { UrgeHeadline } from '../components/urge/UrgeHeadline';
import { UrgeWait } from '../components/urge/UrgeWait';
import { isDecided, statusAt } from '../domain/urges/urges';
import { useUrge } from '../hooks/data/useAppState';
import { useClose } from '../hooks/platform/useClose';
import { useNow } from '../hooks/time/useNow';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

export function UrgeScreen({ route, navigation }: ScreenProps<'Urge'>): ReactElement {
  const { id } = route.params;
  const close = useClose();
  const urge = useUrge(id);
  const status = useNow((now) => urge && statusAt(urge, now));
  const [toDelete, setToDelete] = useState<Urge | null>(null);
  if (!urge || !status) return <GoneScreen subject="urge" />;

  const edit = isDecided(urge) ? undefined : (): void => navigation.navigate('EditUrge', { id });
  return (
    <Screen header={<HeaderBar title={t('urge.title')} onEdit={edit} />}>
      <ScrollBody>
        <View className="gap-sm">
          <UrgeHeadline urge={urge} status={status} />
          {urge.note !== null && (
            <Card className="gap-xs">
              <Text variant="label" tone="muted">
                {t('urge.yourNote')}
              </Text>
              <Text selectable>{urge.note}</Text>
            </Card>
          )}
          <UrgeWait urge={urge} status={status} />
        </View>
        <View className="mt-auto gap-sm">
          <UrgeChoices urge={urge} status={status} />
          <Button kind="dangerLink" label={t('common.delete')} onPress={() => setToDelete(urge)} />
        </View>
      </ScrollBody>
      {toDelete && (
        <DeleteUrgeDialog urge={toDelete} onClose={() => setToDelete(null)} onDeleted={close} />
      )}
    </Screen>
  );
}

import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { GoneScreen } from '../components/layout/GoneScreen';
import { HeaderBar } from '../components/layout/HeaderBar';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { Button } from '../components/ui/Button';
import { UndoBar } from '../components/undoBar/UndoBar';
import { UndoChoice } from '../components/urge/UndoChoice';
import { UrgeChoices } from '../components/urge/UrgeChoices';
import { UrgeCorrections } from '../components/urge/UrgeCorrections';
import { UrgeHeadline } from '../components/urge/UrgeHeadline';
import { UrgeWait } from '../components/urge/UrgeWait';
import { isDecided, statusAt } from '../domain/urges/urges';
import { useApp } from '../hooks/data/useApp';
import { useUrge } from '../hooks/data/useAppState';
import { useLastAction } from '../hooks/data/useLastAction';
import { useClose } from '../hooks/platform/useClose';
import { useIsShortScreen } from '../hooks/platform/useIsShortScreen';
import { useNow } from '../hooks/time/useNow';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';
import { subjectOf } from '../store/feedback/outcome';

export function UrgeScreen({ route, navigation }: ScreenProps<'Urge'>): ReactElement {
  const { id } = route.params;
  const urge = useUrge(id);
  const status = useNow((now) => urge && statusAt(urge, now));
  const title = t(status ? `urge.status.${status}` : 'urge.title');
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const choicesFirst = useIsShortScreen() && status === 'ready';
  const last = useLastAction();
  const isAboutThis = last !== null && subjectOf(last.outcome) === id;
  const { lastAction } = useApp();
  const close = useClose();
  // Deleted here, it leaves nothing to show. One that went in another way gets a word of explanation.
  useEffect(
    () =>
      lastAction.store.subscribe(({ last: done }) => {
        const isGone = done?.outcome.kind === 'deleted' || done?.outcome.kind === 'removed';
        if (isGone && subjectOf(done.outcome) === id) close();
      }),
    [lastAction, id, close]
  );

  if (!urge || !status) return <GoneScreen subject="urge" />;
  const wait = <UrgeWait urge={urge} status={status} />;
  return (
    <Screen
      header={<HeaderBar title={title} onEdit={() => navigation.navigate('EditUrge', { id })} />}
      footer={isAboutThis && <UndoBar />}>
      <ScrollBody>
        <View className="gap-sm">
          <UrgeHeadline urge={urge} status={status} />
          {!choicesFirst && wait}
        </View>
        <View className="mt-auto gap-sm">
          {isDecided(urge) ? (
            // One Undo at a time: the bar's is for the last thing done.
            !(isAboutThis && last.undo) && <UndoChoice urge={urge} />
          ) : (
            <UrgeChoices urge={urge} isReady={status === 'ready'} />
          )}
          {isDecided(urge) && (
            <Button
              kind="secondary"
              label={t('park.again')}
              onPress={() => navigation.navigate('Park', { again: id })}
            />
          )}
          {choicesFirst && wait}
          <UrgeCorrections urge={urge} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useApp } from '../../hooks/data/useApp';
import { useLastAction } from '../../hooks/data/useLastAction';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { CloseIcon } from '../ui/icons';
import { useIsCramped } from '../ui/largeText';
import { FollowUp } from './FollowUp';
import { OutcomeMessage } from './OutcomeMessage';

/** What the user last did, with the way back. It takes its own room, so it covers nothing. */
export function UndoBar(): ReactElement | null {
  const { lastAction } = useApp();
  const runAction = useRunAction();
  const last = useLastAction();
  const isCramped = useIsCramped();
  if (!last) return null;
  const { outcome, undo } = last;
  return (
    <ScrollView
      key={last.doneAt}
      testID={undo ? 'undo-bar' : 'done-bar'}
      className="max-h-[40%] shrink-0 grow-0 border-t border-raised bg-card">
      {/* Very large text fills the bar, so there Undo goes above it. */}
      <View
        className={`flex-row items-center justify-end ${isCramped ? 'flex-wrap-reverse' : 'flex-wrap'}`}>
        {/* The message keeps the gutter, which Undo takes up when it is on the same line. */}
        <View className="max-w-full grow basis-[12.25rem] pr-[20px]">
          <OutcomeMessage outcome={outcome} />
        </View>
        {undo && (
          <View className="-ml-[20px] max-w-full flex-row items-center pr-sm">
            <Button
              className="shrink"
              kind="link"
              label={t('decide.undo')}
              onPress={() => void runAction(undo())}
            />
            <IconButton
              glyph={CloseIcon}
              label={t('common.dismiss')}
              onPress={lastAction.dismiss}
            />
          </View>
        )}
      </View>
      <FollowUp outcome={outcome} />
    </ScrollView>
  );
}

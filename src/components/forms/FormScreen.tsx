import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useClose } from '../../hooks/platform/useClose';
import { useLeavePageWarning } from '../../hooks/platform/useLeavePageWarning';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { HeaderBar } from '../layout/HeaderBar';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

export interface FormScreenOptions {
  title: string;
  /** What saving will do, shown beside Save. */
  summary?: ReactNode;
  onDiscard?(): void;
}

interface Props extends FormScreenOptions {
  saveLabel?: string;
  isSaving?: boolean;
  isDirty: boolean;
  /** Closes the form without asking. */
  isFinished: boolean;
  onSave(): void;
  children: ReactNode;
}

/** Memoised, as react-hook-form redraws a form's owner once more on opening. */
export const FormScreen = memo(function FormScreen({
  title,
  summary,
  onDiscard,
  saveLabel = t('common.save'),
  isSaving,
  isDirty,
  isFinished,
  onSave,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const close = useClose();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const hasUnsavedText = isDirty && !isFinished;

  usePreventRemove(hasUnsavedText, ({ data }) => setHeldBack(data.action));
  useLeavePageWarning(hasUnsavedText);
  useEffect(() => {
    if (isFinished) close();
  }, [isFinished, close]);

  return (
    <>
      <Screen
        header={<HeaderBar title={title} closeLabel={t('common.cancel')} />}
        footer={
          <View className="flex-row items-center gap-md border-t border-raised px-lg py-sm">
            {summary}
            <Button
              className="shrink-0 grow self-end"
              labelVariant="barButton"
              label={saveLabel}
              busy={isSaving}
              onPress={onSave}
            />
          </View>
        }>
        <ScrollBody>
          <View className="gap-lg">{children}</View>
        </ScrollBody>
      </Screen>
      {heldBack && (
        <ConfirmDialog
          title={t('unsaved.title')}
          body={t('unsaved.body')}
          cancelLabel={t('unsaved.keep')}
          confirmLabel={t('unsaved.discard')}
          onConfirm={() => {
            onDiscard?.();
            navigation.dispatch(heldBack);
          }}
          onClose={() => setHeldBack(null)}
        />
      )}
    </>
  );
});

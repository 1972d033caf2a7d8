import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { CheckIcon } from '../ui/icons';
import { Touchable } from '../ui/Touchable';

interface ChoiceProps {
  label: string;
  isChosen: boolean;
  onPress(): void;
  children: ReactNode;
}

export function Choice({ label, isChosen, onPress, children }: ChoiceProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={label}
      className={`flex-row items-center gap-sm rounded-button p-sm ${isChosen ? 'bg-wash' : ''}`}
      onPress={onPress}>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-sm">{children}</View>
      {isChosen && <Icon glyph={CheckIcon} tone="accent" />}
    </Touchable>
  );
}

interface Props {
  title: string;
  body: string;
  onClose(): void;
  children: ReactNode;
}

/** A list of `Choice`s, of which one is ticked. */
export function ChoiceDialog({ title, body, onClose, children }: Props): ReactElement {
  return (
    <Dialog
      title={title}
      body={body}
      onClose={onClose}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}>
      <View role="radiogroup" aria-label={title}>
        {children}
      </View>
    </Dialog>
  );
}

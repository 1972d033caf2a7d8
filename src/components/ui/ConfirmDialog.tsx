import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  body: string;
  confirmLabel?: string;
  cancelLabel?: string;
  onConfirm(): void;
  /** Called whichever way the user answers. */
  onClose(): void;
}

/** Asks before something is lost. The safe answer comes first, so it is the one with focus. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <Dialog title={title} body={body} onClose={onClose}>
      <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      <Button
        kind="danger"
        label={confirmLabel ?? t('common.delete')}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </Dialog>
  );
}

import { useCallback, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import {
  filledPart,
  wouldOverwrite,
  type ItemFields,
  type UrgeFields,
} from '../../domain/urges/urgeForm';
import { t } from '../../i18n';
import { ConfirmDialog } from '../ui/ConfirmDialog';

type Changes = Partial<UrgeFields>;

interface Filler {
  /** Writes into the form, asking first if that would replace some of its text. */
  fill(changes: Changes): void;
  /** Adds to the item in the form: what fits goes in at once, and the rest is asked about. */
  complete(details: Partial<ItemFields>): void;
  overwrite(changes: Changes): void;
  /** To be drawn. */
  question: ReactElement | null;
}

export function useFill(): Filler {
  const { getValues, setValue, clearErrors } = useFormContext<UrgeFields>();
  const [heldBack, setHeldBack] = useState<Changes | null>(null);

  const overwrite = useCallback(
    (changes: Changes) => {
      for (const name of Object.keys(changes) as (keyof UrgeFields)[]) {
        const value = changes[name];
        if (value !== undefined) setValue(name, value, { shouldDirty: true });
        clearErrors(name);
      }
    },
    [setValue, clearErrors]
  );
  const fill = useCallback(
    (changes: Changes) => (wouldOverwrite(getValues(), changes) ? setHeldBack : overwrite)(changes),
    [getValues, overwrite]
  );

  function complete(details: Partial<ItemFields>): void {
    const changes = filledPart(details);
    const current = getValues();
    overwrite(
      Object.fromEntries(
        Object.entries(changes).filter(
          ([name, value]) => !wouldOverwrite(current, { [name]: value })
        )
      )
    );
    if (wouldOverwrite(current, changes)) setHeldBack(changes);
  }

  const question = heldBack && (
    <ConfirmDialog
      title={t('park.replace.title')}
      body={
        heldBack.name
          ? t('park.replace.withItem', { name: heldBack.name })
          : t('park.replace.withDetails')
      }
      cancelLabel={t('park.replace.keep')}
      confirmLabel={t('park.replace.confirm')}
      onConfirm={() => overwrite(heldBack)}
      onClose={() => setHeldBack(null)}
    />
  );
  return { fill, complete, overwrite, question };
}

import { useEffect } from 'react';

export function useEscapeKey(onEscape: () => void): void {
  useEffect(() => {
    // A dialog answers Escape itself, also on the key's release.
    const onKeyUp = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape' && !document.querySelector('[aria-modal=true]')) onEscape();
    };
    document.addEventListener('keyup', onKeyUp, { capture: true });
    return () => document.removeEventListener('keyup', onKeyUp, { capture: true });
  }, [onEscape]);
}

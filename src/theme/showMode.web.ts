import { paletteFor, type ColorMode } from '../../shared/palette';

/** Makes the scroll bars, pickers and the browser's own bar follow the choice. */
export function showMode(chosen: ColorMode | null): void {
  const groundOf = (mode: ColorMode): string => paletteFor('lime', mode).page;
  document.body.style.colorScheme = chosen ?? '';
  document.body.style.background = chosen ? groundOf(chosen) : '';
  for (const tag of document.querySelectorAll<HTMLMetaElement>('meta[name=theme-color]')) {
    tag.content = groundOf(chosen ?? (tag.media.includes('dark') ? 'dark' : 'light'));
  }
}

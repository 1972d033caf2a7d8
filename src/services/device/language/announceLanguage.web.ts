import { keepOffline } from '../offline/keepOffline';
import { manifestFile } from './manifestFile';

/** Tells the page, its manifest and its service worker. */
export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
  document.querySelector('link[rel=manifest]')?.setAttribute('href', `/${manifestFile(language)}`);
  keepOffline(language);
}

/** The web app's manifest has words of its own, such as the name of the icon's shortcut. */
export const manifestFile = (language: string): string =>
  language === 'en' ? 'manifest.webmanifest' : `manifest-${language}.webmanifest`;

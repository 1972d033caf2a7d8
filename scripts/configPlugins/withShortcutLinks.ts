import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = '  // Linking API\n';

const OPEN_SHORTCUT_AS_LINK = `  // A shortcut's type is the link that it opens.
  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    if let url = URL(string: shortcutItem.type) {
      _ = self.application(application, open: url, options: [:])
    }
    completionHandler(true)
  }

`;

/**
 * expo-quick-actions looks for the shortcut that launched the app in the launch options. An app with
 * scenes gets it as an event instead, before any script is listening, so it would be lost.
 */
const withShortcutLinks: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error('AppDelegate.swift has no "Linking API" part.');
    if (!contents.includes(OPEN_SHORTCUT_AS_LINK)) {
      mod.modResults.contents = contents.replace(ANCHOR, OPEN_SHORTCUT_AS_LINK + ANCHOR);
    }
    return mod;
  });

export default withShortcutLinks;

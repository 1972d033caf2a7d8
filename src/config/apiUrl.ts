import { Platform } from 'react-native';

/** The backup server's address, with no trailing slash. */
export function readApiUrl(): string {
  // Expo replaces exactly this expression at build time.
  const setting = process.env.EXPO_PUBLIC_API_URL?.trim();
  const address = setting || (Platform.OS === 'web' ? window.location.origin : '');
  if (!/^https?:\/\/\S+$/.test(address)) {
    throw new Error('Backup needs EXPO_PUBLIC_API_URL, such as https://pause.example.com');
  }
  return address.replace(/\/+$/, '');
}

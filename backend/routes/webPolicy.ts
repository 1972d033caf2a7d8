import { EARLY_SCRIPT } from '../../shared/earlyScript';
import { hashSource } from '../pages/policy';

// react-native-web adds an empty <style> element and fills it through the CSSOM.
const EMPTY_STRING_HASH = hashSource('');

/** The web app loads its own files and talks to its own server, and nothing else. */
export const WEB_APP_POLICY = [
  "default-src 'self'",
  `script-src 'self' ${hashSource(EARLY_SCRIPT)}`,
  `style-src 'self' ${EMPTY_STRING_HASH}`,
  "img-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

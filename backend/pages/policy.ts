import { createHash } from 'node:crypto';

import { SCRIPT } from './script';
import { STYLES } from './styles';

export function hashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

const FIXED_DIRECTIVES = [
  "default-src 'none'",
  `script-src ${hashSource(SCRIPT)}`,
  `style-src ${hashSource(STYLES)}`,
  'img-src data:',
  "base-uri 'none'",
  "frame-ancestors 'none'",
];

/** Browsers apply `form-action` to the redirect that answers a form, so it names the way back. */
export function pagePolicy(redirectUri: string | undefined): string {
  const targets = ["'self'"];
  if (redirectUri) {
    const { origin, protocol } = new URL(redirectUri);
    targets.push(protocol.startsWith('http') ? origin : protocol);
  }
  return [...FIXED_DIRECTIVES, `form-action ${targets.join(' ')}`].join('; ');
}

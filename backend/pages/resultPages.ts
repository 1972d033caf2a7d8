import type { AccountChange } from '../auth/submission';
import { compilePage } from './layout';
import { PATHS } from './paths';

interface Wording {
  title: string;
  text: string;
}

export const CHANGE_WORDING: Record<AccountChange, Wording> = {
  created: {
    title: 'Save your recovery code',
    text: 'Your account is ready. If you forget your password, this code is the only way back in.',
  },
  recovered: {
    title: 'Save your new recovery code',
    text: 'Your password is changed, and your devices will ask for it. The old code is used up.',
  },
  codeReplaced: {
    title: 'Save your new recovery code',
    text: 'The old code no longer works. If you forget your password, this one gets you back in.',
  },
  passwordChanged: {
    title: 'Password changed',
    text: 'Your devices will ask for the new one. Your recovery code is the same.',
  },
  signedOut: {
    title: 'Devices signed out',
    text: 'No device can reach your backup until it signs in with your password.',
  },
};

export interface DoneView extends Wording {
  email: string;
  recoveryCode?: string;
  /** Lets Continue finish the app's sign-in. Absent on a page that was opened by itself. */
  ticket?: string;
  csrfToken: string;
  query: string;
}

export const donePage = compilePage<DoneView>(`{{#> page}}
<p>{{text}}</p>
{{#if recoveryCode}}
  <p class="code" id="recovery-code" translate="no">{{recoveryCode}}</p>
  <p>
    It is for <strong>{{email}}</strong>, and is not shown again once you leave this page. Write it
    down, or keep it in a password manager.
  </p>
{{/if}}
{{#if ticket}}
  {{#> form action="${PATHS.continue}"}}
    <input type="hidden" name="ticket" value="{{ticket}}">
    <button>Continue</button>
  {{/form}}
{{else}}
  <p>You can close this page and go back to the app.</p>
{{/if}}
{{/page}}`);

export interface ProblemView extends Wording {
  /** For whoever set up the app or the server. */
  detail?: string;
  retryUrl?: string;
}

export const problemPage = compilePage<ProblemView>(`{{#> page}}
<p>{{text}}</p>
{{#if detail}}<p class="card small">{{detail}}</p>{{/if}}
{{#if retryUrl}}<a class="button" href="{{retryUrl}}">Try again</a>{{/if}}
{{/page}}`);

export const PROBLEM_WORDING = {
  badLink: {
    title: 'This link can’t sign you in',
    text: 'Close this page, and choose Sign in from Settings in the app.',
  },
  expiredForm: {
    title: 'That page had expired',
    text: 'Nothing was changed. If this happens again, allow cookies for this site.',
  },
  expiredTicket: {
    title: 'Sign in to finish',
    text: 'That page had expired, but your changes are saved.',
  },
  other: {
    title: 'That didn’t go through',
    text: 'What is on your device is safe.',
  },
} satisfies Record<string, Wording>;

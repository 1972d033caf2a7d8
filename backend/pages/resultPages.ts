import type { pages } from '../../src/i18n/locales/en';
import { compilePage } from './layout';
import { PATHS } from './paths';

interface Message {
  title: string;
  text: string;
}

export interface DoneView extends Message {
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
  <p>{{t "done.keepCode" email=email}}</p>
{{/if}}
{{#if ticket}}
  {{#> form action="${PATHS.continue}"}}
    <input type="hidden" name="ticket" value="{{ticket}}">
    <button>{{t "common.continue"}}</button>
  {{/form}}
{{else}}
  <p>{{t "done.closePage"}}</p>
{{/if}}
{{/page}}`);

export type PageProblem = keyof typeof pages.problem;

export interface ProblemDetails {
  /** The API's own words, for whoever set up the app or the server. */
  detail?: string;
  retryUrl?: string;
}

export const problemPage = compilePage<Message & ProblemDetails>(`{{#> page}}
<p>{{text}}</p>
{{#if detail}}<p class="card small" lang="en">{{detail}}</p>{{/if}}
{{#if retryUrl}}<a class="button" href="{{retryUrl}}">{{t "common.tryAgain"}}</a>{{/if}}
{{/page}}`);

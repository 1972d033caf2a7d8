import { intlFormatDistance } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';

import type { Device } from '../auth/grants';
import { NEW_PASSWORD, type FormView } from './formPages';
import { compilePage } from './layout';
import { PATHS } from './paths';

interface DeviceView {
  id: string;
  name: string;
  lastSeen: string;
  signedIn: string | null;
}

export interface ManageView extends FormView {
  email: string;
  session: string;
  devices: DeviceView[];
  hasSignedOutDevice?: boolean;
}

// Distances, because the server does not know the reader's time zone.
export function viewOfDevice(
  { id, name, lastSeenAt, signedInAt }: Device,
  now: number
): DeviceView {
  const ago = (time: number): string =>
    now - time < millisecondsInHour
      ? 'within the last hour'
      : intlFormatDistance(time, now, { locale: 'en', numeric: 'always' });
  return {
    id,
    name: name ?? 'Unnamed device',
    lastSeen: ago(lastSeenAt),
    signedIn: signedInAt === null ? null : ago(signedInAt),
  };
}

// Each action has a form of its own, so that Enter in a field sends the one that it belongs to.
// Only a page that the app opened knows which device is this one, and can sign it in again.
export const managePage = compilePage<ManageView>(`{{#> page title="Your account"}}
{{#*inline "action"}}
  {{#> form action="${PATHS.manage}"}}
    <input type="hidden" name="session" value="{{session}}">
    <input type="hidden" name="intent" value="{{intent}}">
    {{> @partial-block}}
  {{/form}}
{{/inline}}
<p><strong>{{email}}</strong></p>
{{> formError}}
{{#if hasSignedOutDevice}}<p class="card notice" role="status">That device is signed out.</p>{{/if}}
<section class="card stack">
  <div class="heading">
    <h2>Devices</h2>
    <p class="small">A signed-out device keeps its own data, but cannot reach your backup.</p>
  </div>
  {{#if devices}}
    {{#> action intent="sign-out-device"}}
      <ul class="devices">
        {{#each devices}}
          <li>
            <div id="device-{{@index}}">
              <strong>{{name}}</strong>
              <p class="small">Last seen {{lastSeen}}</p>
              {{#if signedIn}}<p class="small">Signed in {{signedIn}}</p>{{/if}}
            </div>
            <button name="device" value="{{id}}" class="quiet" id="sign-out-{{@index}}"
              aria-labelledby="sign-out-{{@index}} device-{{@index}}">Sign out</button>
          </li>
        {{/each}}
      </ul>
    {{/action}}
    {{#> action intent="sign-out"}}
      <button class="quiet">Sign out {{#if query}}other{{else}}all{{/if}} devices</button>
    {{/action}}
  {{else}}
    <p>No device is signed in.</p>
  {{/if}}
</section>
<section class="card stack">
  <div class="heading">
    <h2>Password</h2>
    <p class="small">Your devices will ask for the new one.</p>
  </div>
  {{#> action intent="change-password"}}
    {{! Tells a password manager which login to update. }}
    <input hidden autocomplete="username" value="{{email}}">
    ${NEW_PASSWORD}
    <button class="quiet">Change password</button>
  {{/action}}
</section>
<section class="card stack">
  <div class="heading">
    <h2>Recovery code</h2>
    <p class="small">A new code replaces the one you have.</p>
  </div>
  {{#> action intent="replace-code"}}
    <button class="quiet">Get a new recovery code</button>
  {{/action}}
</section>
{{#if query}}
  {{#> action intent="continue"}}<button>Continue to the app</button>{{/action}}
{{/if}}
{{/page}}`);

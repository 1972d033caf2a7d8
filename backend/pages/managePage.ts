import { intlFormatDistance } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';

import { readDeviceName } from '../auth/deviceName';
import type { Device } from '../auth/grants';
import { NEW_PASSWORD, type FormView } from './formPages';
import { compilePage } from './layout';
import { PATHS } from './paths';
import type { Wording } from './wording';

interface DeviceView {
  id: string;
  name: string;
  lastSeen: string;
  signedIn: string | null;
  isPlainClient: boolean;
}

export interface ManageView extends FormView {
  email: string;
  session: string;
  devices: DeviceView[];
  hasSignedOutDevice?: boolean;
}

function nameOf({ name }: Device, { t }: Wording): string {
  const parts = name && readDeviceName(name);
  if (!parts) return name ?? t('manage.unnamedDevice');
  const { browser, system } = parts;
  return browser ? t('manage.browserOn', { browser, system }) : t('manage.appOn', { system });
}

// Distances, because the server does not know the reader's time zone.
export function viewOfDevice(device: Device, now: number, wording: Wording): DeviceView {
  const { language, t } = wording;
  function when(event: 'lastSeen' | 'signedIn', time: number): string {
    if (now - time < millisecondsInHour) return t(`manage.${event}Lately`);
    const ago = intlFormatDistance(time, now, { locale: language, numeric: 'always' });
    return t(`manage.${event}`, { ago });
  }
  return {
    id: device.id,
    name: nameOf(device, wording),
    lastSeen: when('lastSeen', device.lastSeenAt),
    signedIn: device.signedInAt === null ? null : when('signedIn', device.signedInAt),
    isPlainClient: device.isPlainClient,
  };
}

// Each action has a form of its own, so that Enter in a field sends the one that it belongs to.
// Only a page that the app opened knows which device is this one, and can sign it in again.
export const managePage = compilePage<ManageView>(`{{#> page title=(t "manage.title")}}
{{#*inline "action"}}
  {{#> form action="${PATHS.manage}"}}
    <input type="hidden" name="session" value="{{session}}">
    <input type="hidden" name="intent" value="{{intent}}">
    {{> @partial-block}}
  {{/form}}
{{/inline}}
<p><strong>{{email}}</strong></p>
{{> formError}}
{{#if hasSignedOutDevice}}
  <p class="card notice" role="status">{{t "manage.deviceSignedOut"}}</p>
{{/if}}
<section class="card stack">
  <div class="heading">
    <h2>{{t "manage.devices"}}</h2>
    <p class="small">{{t "manage.devicesHelp"}}</p>
  </div>
  {{#if devices}}
    {{#> action intent="sign-out-device"}}
      <ul class="devices">
        {{#each devices}}
          <li>
            <div id="device-{{@index}}">
              <strong>{{name}}</strong>
              <p class="small">{{lastSeen}}</p>
              {{#if signedIn}}<p class="small">{{signedIn}}</p>{{/if}}
            </div>
            <button name="device" value="{{id}}" class="quiet" id="sign-out-{{@index}}"
              aria-labelledby="sign-out-{{@index}} device-{{@index}}">{{t "manage.signOut"}}</button>
            {{#if isPlainClient}}<p class="card notice small">{{t "manage.oldApp"}}</p>{{/if}}
          </li>
        {{/each}}
      </ul>
    {{/action}}
    {{#> action intent="sign-out"}}
      <button class="quiet">
        {{~#if isFromApp}}{{t "manage.signOutOthers"}}{{else}}{{t "manage.signOutAll"}}{{/if~}}
      </button>
    {{/action}}
  {{else}}
    <p>{{t "manage.noDevices"}}</p>
  {{/if}}
</section>
<section class="card stack">
  <div class="heading">
    <h2>{{t "fields.password"}}</h2>
    <p class="small">{{t "manage.passwordHelp"}}</p>
  </div>
  {{#> action intent="change-password"}}
    {{! Tells a password manager which login to update. }}
    <input hidden autocomplete="username" value="{{email}}">
    ${NEW_PASSWORD}
    <button class="quiet">{{t "manage.changePassword"}}</button>
  {{/action}}
</section>
<section class="card stack">
  <div class="heading">
    <h2>{{t "fields.recoveryCode"}}</h2>
    <p class="small">{{t "manage.recoveryCodeHelp"}}</p>
  </div>
  {{#> action intent="replace-code"}}
    <button class="quiet">{{t "manage.replaceCode"}}</button>
  {{/action}}
</section>
{{#if isFromApp}}
  {{#> action intent="continue"}}<button>{{t "manage.continue"}}</button>{{/action}}
{{/if}}
{{/page}}`);

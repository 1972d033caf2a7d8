import { compilePage } from './layout';
import { PATHS } from './paths';

export interface FormView {
  csrfToken: string;
  /** What a new recovery code is made from, so that sending the form again gives the same one. */
  seed: string;
  /** What each link and form passes on, as `?…`: the app's sign-in request, and the language. */
  query: string;
  /** False on a page that was opened by itself, with no sign-in to finish. */
  isFromApp: boolean;
  /** What is put back after an error. Never a password. */
  typed: { email?: string; recoveryCode?: string };
  /** Messages by field name. */
  errors: Record<string, string>;
}

export const NEW_PASSWORD = `{{> field name="newPassword" label=(t "fields.newPassword")
  type="password" autocomplete="new-password" hint=(t "fields.newPasswordHint")}}`;

const BACK_LINK = `{{#if isFromApp}}
  <a href="${PATHS.signIn}{{query}}">{{t "common.backToSignIn"}}</a>
{{/if}}`;

const RECOVERY_LINK = `<a href="${PATHS.recovery}{{query}}">{{t "common.forgotPassword"}}</a>`;

export interface SignInView extends FormView {
  canSignUp: boolean;
}

export const signInPage = compilePage<SignInView>(`{{#> page title=(t "signIn.title")}}
<p>{{#if canSignUp}}{{t "signIn.intro"}}{{else}}{{t "signIn.introClosed"}}{{/if}}</p>
{{> formError}}
{{#> form action="${PATHS.signIn}"}}
  <div class="card stack">
    {{> email}}
    {{#if canSignUp}}
      {{> password hint=(t "signIn.passwordHint")}}
    {{else}}
      {{> password}}
    {{/if}}
    <button name="intent" value="sign-in">{{t "signIn.submit"}}</button>
    {{#if canSignUp}}
      <button name="intent" value="create" class="quiet">{{t "signIn.create"}}</button>
    {{/if}}
  </div>
{{/form}}
<div>
  ${RECOVERY_LINK}
  <a href="${PATHS.account}{{query}}">{{t "signIn.manage"}}</a>
</div>
<p class="small">{{t "signIn.emailUse"}}</p>
{{/page}}`);

export const recoveryPage = compilePage<FormView>(`{{#> page title=(t "recovery.title")}}
<p>{{t "recovery.intro"}}</p>
{{> formError}}
{{#> form action="${PATHS.recovery}"}}
  <div class="card stack">
    {{> email}}
    {{> field name="recoveryCode" label=(t "fields.recoveryCode") type="text" autocomplete="off"}}
    ${NEW_PASSWORD}
    <button>{{t "recovery.submit"}}</button>
  </div>
{{/form}}
<p class="small">{{t "recovery.noCode"}}</p>
${BACK_LINK}
{{/page}}`);

export const accountPage = compilePage<FormView>(`{{#> page title=(t "account.title")}}
<p>{{t "account.intro"}}</p>
{{> formError}}
{{#> form action="${PATHS.account}"}}
  <div class="card stack">
    {{> email}}
    {{> field name="password" label=(t "fields.currentPassword") type="password"
      autocomplete="current-password"}}
    <button>{{t "common.continue"}}</button>
  </div>
{{/form}}
<div>
  ${RECOVERY_LINK}
  ${BACK_LINK}
</div>
{{/page}}`);

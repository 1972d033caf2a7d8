import { MIN_PASSWORD_LENGTH } from '../auth/fields';
import type { FormErrors } from '../auth/submission';
import { compilePage } from './layout';
import { PATHS } from './paths';

export interface FormView {
  csrfToken: string;
  /** What a new recovery code is made from, so that sending the form again gives the same one. */
  seed: string;
  /** The app's sign-in request as `?…`, or empty on a page that was opened by itself. */
  query: string;
  /** What is put back after an error. Never a password. */
  typed: { email?: string; recoveryCode?: string };
  errors: FormErrors;
}

export const NEW_PASSWORD = `{{> field name="newPassword" label="New password" type="password"
  autocomplete="new-password" hint="At least ${MIN_PASSWORD_LENGTH} characters."}}`;

const BACK_LINK = `{{#if query}}<a href="${PATHS.signIn}{{query}}">Back to sign in</a>{{/if}}`;

const RECOVERY_LINK = `<a href="${PATHS.recovery}{{query}}">Forgot your password?</a>`;

export interface SignInView extends FormView {
  canSignUp: boolean;
}

export const signInPage = compilePage<SignInView>(`{{#> page title="Back up your progress"}}
{{#if canSignUp}}
  <p>Sign in, or create an account, to keep your urges and streaks safe on all your devices.</p>
{{else}}
  <p>Sign in to keep your urges and streaks safe on all your devices. Sign-up is closed here.</p>
{{/if}}
{{> formError}}
{{#> form action="${PATHS.signIn}"}}
  <div class="card stack">
    {{> email}}
    {{#if canSignUp}}
      {{> password hint="New here? Choose at least ${MIN_PASSWORD_LENGTH} characters."}}
    {{else}}
      {{> password}}
    {{/if}}
    <button name="intent" value="sign-in">Sign in</button>
    {{#if canSignUp}}
      <button name="intent" value="create" class="quiet">Create account</button>
    {{/if}}
  </div>
{{/form}}
<div>
  ${RECOVERY_LINK}
  <a href="${PATHS.account}{{query}}">Manage your account or a lost device</a>
</div>
<p class="small">Your email only names your account. Nothing is ever sent to it.</p>
{{/page}}`);

export const recoveryPage = compilePage<FormView>(`{{#> page title="Reset your password"}}
<p>Use the recovery code you saved when you created your account.</p>
{{> formError}}
{{#> form action="${PATHS.recovery}"}}
  <div class="card stack">
    {{> email}}
    {{> field name="recoveryCode" label="Recovery code" type="text" autocomplete="off"}}
    ${NEW_PASSWORD}
    <button>Reset password</button>
  </div>
{{/form}}
<p class="small">
  No code? What is on your device is safe. Create an account with another email, and back up to that.
</p>
${BACK_LINK}
{{/page}}`);

export const accountPage = compilePage<FormView>(`{{#> page title="Manage your account"}}
<p>See your devices, sign one out, or change your password or recovery code.</p>
{{> formError}}
{{#> form action="${PATHS.account}"}}
  <div class="card stack">
    {{> email}}
    {{> field name="password" label="Current password" type="password"
      autocomplete="current-password"}}
    <button>Continue</button>
  </div>
{{/form}}
<div>
  ${RECOVERY_LINK}
  ${BACK_LINK}
</div>
{{/page}}`);

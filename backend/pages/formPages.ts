import { MIN_PASSWORD_LENGTH } from '../auth/fields';
import type { FormErrors } from '../auth/forms';
import { compilePage } from './layout';
import { PATHS } from './paths';

export interface FormView {
  csrfToken: string;
  /** The app's sign-in request as `?…`, or empty on a page that was opened by itself. */
  query: string;
  /** What is put back after an error. Never a password. */
  typed: { email?: string; recoveryCode?: string };
  errors: FormErrors;
}

const NEW_PASSWORD = `{{> field name="newPassword" label="New password" type="password"
  autocomplete="new-password" hint="At least ${MIN_PASSWORD_LENGTH} characters."}}`;

const BACK_LINK = `{{#if query}}<a href="${PATHS.signIn}{{query}}">Back to sign in</a>{{/if}}`;

export const signInPage = compilePage<FormView>(`{{#> page title="Back up your progress"}}
<p>Sign in, or create an account, to keep your urges and streaks safe on all your devices.</p>
{{#> form action="${PATHS.signIn}"}}
  <div class="card stack">
    {{> email}}
    {{> field name="password" label="Password" type="password" autocomplete="current-password"
      hint="New here? Choose at least ${MIN_PASSWORD_LENGTH} characters."}}
    <button name="intent" value="sign-in">Sign in</button>
    <button name="intent" value="create" class="quiet">Create account</button>
  </div>
{{/form}}
<div>
  <a href="${PATHS.recovery}{{query}}">Forgot your password?</a>
  <a href="${PATHS.account}{{query}}">Manage your account or a lost device</a>
</div>
<p class="small">Your email only names your account. Nothing is ever sent to it.</p>
{{/page}}`);

export const recoveryPage = compilePage<FormView>(`{{#> page title="Reset your password"}}
<p>Use the recovery code you saved when you created your account.</p>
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

// Only a page that the app opened knows which device is this one, and can sign it in again.
export const accountPage = compilePage<FormView>(`{{#> page title="Manage your account"}}
<p>Enter your email and password, then choose what to do.</p>
{{#> form action="${PATHS.account}"}}
  <div class="card stack">
    {{> email}}
    {{> field name="password" label="Current password" type="password"
      autocomplete="current-password"}}
  </div>
  <section class="card stack">
    <div class="heading">
      <h2>Password</h2>
      <p class="small">Your devices will ask for the new one.</p>
    </div>
    ${NEW_PASSWORD}
    <button name="intent" value="change-password">Change password</button>
  </section>
  <section class="card stack">
    <div class="heading">
      <h2>Recovery code</h2>
      <p class="small">A new code replaces the one you have.</p>
    </div>
    <button name="intent" value="replace-code" class="quiet">Get a new recovery code</button>
  </section>
  <section class="card stack">
    <div class="heading">
      <h2>Lost a device?</h2>
      <p class="small">A signed-out device keeps its own data, but cannot reach your backup.</p>
    </div>
    <button name="intent" value="sign-out" class="quiet">
      Sign out {{#if query}}other{{else}}all{{/if}} devices
    </button>
  </section>
{{/form}}
${BACK_LINK}
{{/page}}`);

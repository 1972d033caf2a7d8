import Handlebars from 'handlebars';

import { SCRIPT } from './script';
import { STYLES } from './styles';
import type { Wording } from './wording';

const handlebars = Handlebars.create();

handlebars.registerHelper('t', (key: string, { data, hash }: Handlebars.HelperOptions) =>
  data.t(key, hash)
);

// Partials are not indented, which would change the hashes that the page's policy allows.
handlebars.registerPartial({
  page: `<!doctype html>
<html lang="{{@language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · Impulse Spending Pause</title>
<link rel="icon" href="data:,">
<style>${STYLES}</style>
<script>${SCRIPT}</script>
</head>
<body>
<main>
  <p class="brand">
    <svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true">
      <rect width="32" height="32" rx="8"/><path d="M12 10v12M20 10v12"/>
    </svg>
    Impulse Spending Pause
  </p>
  <h1>{{title}}</h1>
  {{> @partial-block}}
</main>
</body>
</html>`,

  // The server checks the fields, so that every error is worded and placed the same way.
  form: `<form method="post" action="{{action}}{{query}}" novalidate>
  <input type="hidden" name="_csrf" value="{{csrfToken}}">
  <input type="hidden" name="seed" value="{{seed}}">
  {{> @partial-block}}
</form>`,

  formError: `{{#if errors.form}}<p class="card error" role="alert">{{errors.form}}</p>{{/if}}`,

  field: `<div class="field">
  <label for="{{name}}">{{label}}</label>
  <input id="{{name}}" name="{{name}}" type="{{type}}" value="{{lookup typed name}}" required
    autocomplete="{{autocomplete}}" autocapitalize="none" autocorrect="off" spellcheck="false"
    {{#if (lookup errors name)}}aria-invalid="true" aria-describedby="{{name}}-note" autofocus
    {{~else if hint}}aria-describedby="{{name}}-note"{{/if}}>
  {{#if (lookup errors name)}}
    <p id="{{name}}-note" class="small error" role="alert">{{lookup errors name}}</p>
  {{else if hint}}
    <p id="{{name}}-note" class="small">{{hint}}</p>
  {{/if}}
</div>`,

  email: `{{> field name="email" label=(t "fields.email") type="email" autocomplete="username"}}`,

  password: `{{> field name="password" label=(t "fields.password") type="password"
    autocomplete="current-password"}}`,
});

/** Gives the HTML in a language. */
export type Page = (wording: Wording) => string;

/** Every value is escaped, so what a person typed stays text. */
export function compilePage<View>(template: string): (view: View) => Page {
  const draw = handlebars.compile<View>(template, { preventIndent: true });
  return (view) => (wording) => draw(view, { data: { ...wording } });
}

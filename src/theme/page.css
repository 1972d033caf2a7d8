/* Rules for the web page alone. Phone bundles leave this file out. */

html,
body,
#root {
  height: 100%;
}

/* Lists scroll, not the page. The ground matches the app's so that loading does not flash. */
html body {
  overflow: hidden;
  background: #f8fafc;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  html body {
    background: #0f172a;
  }
}

#root {
  display: flex;
}

/* Fields show focus with their own border. */
:focus-visible:not(input, textarea, select, [tabindex='-1']) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

/* The second kind take focus only so that the keyboard carries on from them. */
select:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

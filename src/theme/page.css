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

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

/* These take focus only so that the keyboard carries on from them. */
[tabindex='-1']:focus-visible {
  outline: none;
}

/* Tailwind's own placeholder grey is too faint on white. */
html input::placeholder,
html textarea::placeholder {
  color: var(--outline);
}

/* A list reuses its rows out of order. This keeps Tab and screen readers in the order shown. */
:has(> [data-row]) {
  reading-flow: source-order;
}

[data-row] {
  reading-order: attr(data-row type(<integer>));
}

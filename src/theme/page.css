/* Rules for the web page alone. Phone bundles leave this file out. */

html,
body,
#root {
  height: 100%;
}

/* Lists scroll, not the page. */
html body {
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
}

/* The fonts that react-native-web gives to text. */
#frame {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

/* Fields show focus with their own border. */
:focus-visible:not(input, textarea, select, [tabindex='-1']),
[role='radio']:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

/* The second kind take focus only so that the keyboard carries on from them. */
select:focus-visible,
[tabindex='-1']:not([role='radio']):focus-visible {
  outline: none;
}

import { paletteFor, type ColorMode } from '../../shared/palette';

function colors(mode: ColorMode): string {
  return Object.entries(paletteFor('lime', mode))
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

// Text is sized in rem and spacing in px, so that large text keeps the room it needs.
export const STYLES = `
:root { color-scheme: light dark; ${colors('light')} }
@media (prefers-color-scheme: dark) { :root { ${colors('dark')} } }

* { box-sizing: border-box; margin: 0; }
body {
  background: var(--page);
  color: var(--ink);
  font: 1rem/1.5 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  overflow-wrap: anywhere;
}
main, form, .stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
main { max-width: 28rem; margin: 0 auto; padding: 32px min(24px, 5vw) 48px; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

.brand { display: flex; align-items: center; gap: 8px; color: var(--muted); font-weight: 600; }
.brand svg { flex: none; }
.brand rect { fill: var(--accentFill); }
.brand path { stroke: var(--onAccent); stroke-width: 4; stroke-linecap: round; }
h1 { margin-top: 8px; font-size: min(2rem, 13vw); line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 1.25rem; line-height: 1.3; }
p { color: var(--muted); }
strong { color: var(--ink); }
.small { font-size: 0.875rem; }

.card {
  padding: 16px;
  border: 1px solid var(--raised);
  border-radius: 12px;
  background: var(--card);
}
.field, .heading { display: grid; grid-template-columns: minmax(0, 1fr); gap: 4px; }
label { font-size: 0.875rem; font-weight: 600; }
input, button, a { min-height: 48px; border-radius: 8px; font: inherit; }
input {
  padding: 8px 12px;
  border: 1px solid var(--outline);
  background: var(--page);
  color: inherit;
}
input:focus-visible { outline-offset: -1px; }
input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
.error { color: var(--danger); font-weight: 600; }
.card.error { border-color: var(--danger); }
.card.notice { border-color: var(--accent); background: var(--wash); color: var(--ink); }

.devices { padding: 0; list-style: none; border-bottom: 1px solid var(--raised); }
.devices li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 0;
  border-top: 1px solid var(--raised);
}
.devices li > div { flex: 1 1 9rem; }

button, .button {
  justify-content: center;
  padding: 8px 16px;
  border: 1px solid var(--accentFill);
  background: var(--accentFill);
  color: var(--onAccent);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button.quiet { border-color: var(--outline); background: none; color: var(--ink); }
button:hover, a:hover { opacity: 0.9; }
button:active, a:active { opacity: 0.7; }
a { display: flex; align-items: center; padding: 8px 0; color: var(--accent); font-weight: 600; }

.code {
  padding: 24px 8px;
  border: 1px solid var(--accent);
  border-radius: 12px;
  background: var(--wash);
  color: var(--ink);
  font: 600 1.25rem/1.6 ui-monospace, Menlo, Consolas, monospace;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}
`;

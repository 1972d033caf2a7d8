// Hermes has no Intl.PluralRules, without which every language gets English's two forms.
// babel.config.js adds each language's rules to its file. English is needed before any has loaded.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

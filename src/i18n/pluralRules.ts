// Hermes has no Intl.PluralRules, without which every language gets English's two forms.
import 'intl-pluralrules';

// Hermes has no Intl.PluralRules, which i18next uses to select plural forms.
import 'intl-pluralrules';

// three.cjs calls process.emitWarning when it loads, and React Native does not define it.
process.emitWarning ??= () => {};

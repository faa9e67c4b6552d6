// Hermes has no Intl.PluralRules, which i18next uses to select plural forms.
import 'intl-pluralrules';

// three.cjs calls process.emitWarning when it loads, and React Native does not define it.
process.emitWarning ??= () => {};

// three's WebGLRenderer constructs a FinalizationRegistry, which Hermes lacks in React Native 0.86.
// Its callbacks only delete index entries that dispose() also deletes, so they need not run.
globalThis.FinalizationRegistry ??= class {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
};

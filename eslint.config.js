const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const SOURCE_ROOT = 'apps/mobile/src';

const DEV_IMPORTS = { regex: '/dev/', message: 'Production code must not import from dev/.' };
const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/',
  message: 'Import another feature through its index.ts.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)',
  message: 'This layer also runs in Node, so it must not import React or Expo.',
};
const INSECURE_RANDOM = {
  name: 'expo-crypto',
  importNames: ['getRandomBytes', 'getRandomBytesAsync'],
  message: 'getRandomBytes can use Math.random in development builds. Use getRandomValues.',
};

const MISSING_ABORT_SIGNAL_MEMBERS = [
  {
    selector: "MemberExpression[property.name='throwIfAborted']",
    message: "React Native's AbortSignal has no throwIfAborted(). Use throwIfAborted(signal).",
  },
  {
    selector:
      "MemberExpression[property.name='reason']:matches([object.name=/signal$/i], [object.property.name=/signal$/i])",
    message: "React Native's AbortSignal has no reason. Throw an AbortError.",
  },
];

/** Restricts the files of one directory under src/ to imports from `allowedLayers`. */
function restrictLayerImports(layer, allowedLayers, extraPatterns = []) {
  const otherLayers = {
    regex: `^@/(?!(${[layer, ...allowedLayers].join('|')})(/|$))`,
    message: `${layer} may import only from: ${allowedLayers.join(', ') || 'itself'}.`,
  };
  const patterns = [otherLayers, DEV_IMPORTS, FEATURE_INTERNALS, ...extraPatterns];
  return {
    files: [`${SOURCE_ROOT}/${layer}/**`],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [INSECURE_RANDOM], patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['apps/server', '**/dist', '**/.expo', '**/*.generated.ts', '**/test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    // TypeScript reports these, without parsing every dependency a second time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An adapter often implements an asynchronous interface with a synchronous call.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    // A Playwright fixture without dependencies must still destructure its first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: [`${SOURCE_ROOT}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-syntax': ['error', ...MISSING_ABORT_SIGNAL_MEMBERS] },
  },
  restrictLayerImports('crypto', [], [FRAMEWORK_IMPORTS]),
  restrictLayerImports('platform', ['crypto']),
  restrictLayerImports('relay', ['platform'], [FRAMEWORK_IMPORTS]),
  restrictLayerImports('storage', ['crypto', 'platform'], [FRAMEWORK_IMPORTS]),
  restrictLayerImports('services', ['storage', 'relay', 'crypto', 'platform'], [FRAMEWORK_IMPORTS]),
  restrictLayerImports('theme', []),
  restrictLayerImports('shared', ['theme', 'services']),
  restrictLayerImports('features', ['shared', 'theme', 'services', 'navigation/routes']),
  restrictLayerImports('navigation', ['features', 'shared', 'theme', 'services']),
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'store', 'constants'];
const ENTRY_ONLY_DIRECTORIES = ['native', 'dev', 'test', 'e2e', 'server'];

function restrictImports(files, directories) {
  const group = ['../*', ...directories.flatMap((name) => [`@/${name}/*`, `./${name}/*`])];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] } };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'types/api.d.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript makes these checks, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // These scripts run in Node, where Metro's rules for process.env do not apply.
  { files: ['dev/*.ts'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  LAYERS.map((layer, index) =>
    restrictImports([`${layer}/**`], [...LAYERS.slice(0, index), ...ENTRY_ONLY_DIRECTORIES]),
  ),
  restrictImports(['index.tsx', 'native/**'], ['dev', 'test', 'e2e', 'server']),
]);

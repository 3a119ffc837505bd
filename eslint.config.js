const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const unshippedDirectories = ['./dev', './test', './tools'];
const importZones = [
  { target: ['./src', './index.ts'], from: unshippedDirectories },
  { target: './src/hooks', from: './src/components' },
  { target: './src/utils', from: ['./src/components', './src/hooks'] },
  { target: './src/types', from: ['./src/components', './src/hooks', './src/utils'] },
  { target: './src/utils/simulation', from: './src/utils', except: ['./simulation', './format', './math.ts'] },
];

const missingOnHermes = [
  { property: 'toSorted' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const canvasWithoutColorSpace = {
  selector: "JSXOpeningElement[name.name='Canvas']:not(:has(JSXAttribute[name.name='colorSpace'][value.value='srgb']))",
  message: 'Set colorSpace="srgb": on iOS the default is Display P3, which mixes the channels of data textures.',
};

const engineDependentMath = [
  'random',
  'sin',
  'cos',
  'tan',
  'asin',
  'acos',
  'atan',
  'atan2',
  'exp',
  'log',
  'log2',
  'log10',
  'pow',
  'hypot',
  'cbrt',
  'tanh',
].map((property) => ({ object: 'Math', property, message: 'Its result differs between engines or runs.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '**/.expo', 'dev/.cache', 'dev/public', 'test-results'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The type checker covers these, and they parse every imported module again.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-globals': ['error', 'crypto', 'WebAssembly', 'document', 'window'],
      'no-restricted-syntax': ['error', canvasWithoutColorSpace],
    },
  },
  {
    files: ['src/utils/simulation/**', 'src/utils/format/**', 'src/utils/math.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', '@shopify/*', 'zustand*'] }],
    },
  },
  {
    files: ['src/utils/simulation/**', 'src/utils/math.ts'],
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes, ...engineDependentMath],
      'no-restricted-globals': ['error', 'crypto', 'WebAssembly', 'Date', 'performance', 'setTimeout'],
      'no-restricted-syntax': [
        'error',
        { selector: "BinaryExpression[operator='**']", message: 'Its result differs between engines.' },
      ],
    },
  },
  {
    files: ['src/utils/rendering/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            { name: '@shopify/react-native-skia', allowTypeImports: true, message: 'Use the Graphics parameter.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

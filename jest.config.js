const esmPackagePrefixes = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  'reanimated-color-picker',
  'victory-native',
  'd3-',
  'internmap',
];

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
    '\\.(png|jpg|webp|ttf|m4a|wav)$': '<rootDir>/test/assetPathTransformer.js',
  },
  transformIgnorePatterns: ['/node_modules/(?!@expo-google-fonts)'],
  // A look-up of a sandbox global is much slower than that of a module-scope variable.
  sandboxInjectedGlobals: ['Math'],
};

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/skiaEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The CommonJS build captures the whole react-native module object in worklet closures; Metro bundles src/ as well.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  // The d3 packages resolve to .mjs files, which the preset's transform pattern does not match.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${esmPackagePrefixes.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  sandboxInjectedGlobals: ['Math'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [nodeProject, createPlatformProject('android'), createPlatformProject('ios')],
};

import expoPreset from 'jest-expo/jest-preset.js';

// It comes as ES modules alone.
const COMPILED_PACKAGE = '@kayahr/text-encoding';
const RENDERED = ['**/src/{screens,components,state,device}/**/*.test.js', '**/[A-Z]*.test.js'];
// The suites that meet a branch on the platform run under Android's preset too.
const BOTH_PHONES = [
  '**/src/{device,screens/home}/**/*.test.js',
  '**/{DrillScreen,ScreenFrame,SyncSection,ToysScreen}.test.js',
];
const IOS_ONLY = '**/*.ios.test.js';
const ANDROID_ONLY = '**/*.android.test.js';
const not = (pattern) => `!${pattern}`;

// Reading a global through Jest's sandbox is many times slower than reading a local.
const sandboxInjectedGlobals =
  'Array Boolean Infinity JSON Map Math Number Object Set String Symbol WeakMap'.split(' ');

const setUp = (...names) =>
  ['seed', 'quickNode', ...names].map((name) => `<rootDir>/test/${name}.js`);

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch,
  sandboxInjectedGlobals,
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${COMPILED_PACKAGE}|`),
  ),
  setupFilesAfterEnv: setUp('quickReact', 'phone'),
});

// Node runs this code as it is, so only its imports are compiled.
const IMPORTS_ONLY = {
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs', 'dynamic-import-node'],
};

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/server', '<rootDir>/scripts'],
      testMatch: ['**/*.test.js', ...[...RENDERED, IOS_ONLY, ANDROID_ONLY].map(not)],
      transform: { '\\.js$': ['babel-jest', IMPORTS_ONLY] },
      transformIgnorePatterns: [`/node_modules/(?!${COMPILED_PACKAGE})`],
      sandboxInjectedGlobals,
      setupFilesAfterEnv: setUp(),
    },
    phone('ios', [...RENDERED, IOS_ONLY, not(ANDROID_ONLY)]),
    phone('android', [...BOTH_PHONES, ANDROID_ONLY, not(IOS_ONLY)]),
  ],
};

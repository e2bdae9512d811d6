const RENDERED = ['**/src/{screens,components,state,device}/**/*.test.js', '**/[A-Z]*.test.js'];
const IOS_ONLY = '**/*.ios.test.js';
const not = (pattern) => `!${pattern}`;

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/test/seed.js', '<rootDir>/test/phone.js'],
});

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/server', '<rootDir>/scripts'],
      testMatch: ['**/*.test.js', ...[...RENDERED, IOS_ONLY].map(not)],
      setupFilesAfterEnv: ['<rootDir>/test/seed.js'],
    },
    phone('ios', [...RENDERED, IOS_ONLY]),
    phone('android', [...RENDERED, not(IOS_ONLY)]),
  ],
};

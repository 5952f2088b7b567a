const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  // A file named *.android.test.ts runs on that platform alone.
  testMatch: ['<rootDir>/test/+([a-z-]).test.ts', `<rootDir>/test/*.${platform}.test.ts`],
  testEnvironment: '<rootDir>/test/support/zoned-environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.ts', '<rootDir>/test/support/each-test.ts'],
  transform: {
    // The platform presets expect a Babel config file, which Metro does without.
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };

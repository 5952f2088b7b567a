// React Native's own packages are written in Flow, apart from its prebuilt renderer.
const FLOW = '/node_modules/(react-native|@react-native[^/]*)/(?!.*/ReactFabric-dev).*\\.js$';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/test'],
  // A file named *.android.test.ts runs on that platform alone, which is enough for code that both share.
  testMatch: ['<rootDir>/test/+([a-z-]).test.ts', `<rootDir>/test/*.${platform}.test.ts`],
  testEnvironment: '<rootDir>/test/support/zoned-environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.ts', '<rootDir>/test/support/each-test.ts'],
  // any-ascii is published only as an ES module.
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map(
    (pattern) => pattern.replace('(.pnpm|', '(.pnpm|any-ascii|'),
  ),
  // Babel on every file would double the time of a first run.
  transform: {
    [FLOW]: '<rootDir>/test/support/flow-transform.js',
    '\\.[jt]sx?$': ['<rootDir>/test/support/esbuild-transform.js', { platform }],
  },
});

// One process: each further worker would compile and warm up React Native again.
module.exports = { projects: [project('ios'), project('android')], maxWorkers: 1, testTimeout: 120_000 };

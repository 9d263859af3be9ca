const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'toastify-react-native',
  '@reduxjs',
  'immer',
  'react-redux',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(output|dist|server|games|test/e2e)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { babelrc: false, caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/configureTesting.ts',
      '<rootDir>/test/failOnConsoleOutput.ts',
      '<rootDir>/test/resetState.ts',
    ],
    // In Jest's sandbox, reading a global is several times slower than reading a local variable.
    sandboxInjectedGlobals: [
      'Array',
      'Error',
      'JSON',
      'Map',
      'Object',
      'Reflect',
      'Set',
      'Symbol',
      'WeakMap',
    ],
    // StatusBar clears the previous test's immediate, and Node hangs if that one was fake.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    clearMocks: true,
    restoreMocks: true,
  };
}

const gamesProject = {
  displayName: 'games',
  roots: ['<rootDir>/games'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  projects: [...['ios', 'android'].map(createProject), gamesProject],
  filter: '<rootDir>/test/sharedRegistry/filter.js',
  testTimeout: 30_000,
};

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
      '<rootDir>/test/resetWebSocket.ts',
    ],
    clearMocks: true,
  };
}

const gamesProject = {
  displayName: 'games',
  roots: ['<rootDir>/games'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  projects: [...['ios', 'android'].map(createProject), gamesProject],
  // With an empty cache, the first test of a file also transforms the modules that it loads.
  testTimeout: 180_000,
};

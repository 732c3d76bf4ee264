// The phone is in the factories' time zone. In any other, screens add the zone's name to each time.
process.env.TZ = 'Europe/London';

const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.js?(x)', `**/*.test.${platform}.js?(x)`],
    testEnvironment: '<rootDir>/test/jest/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    // The app's own code goes through React Compiler, as it does in a build.
    transform: {
      '^(?!.*node_modules).*\\.jsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/nativeMocks.js', '<rootDir>/test/jest/setup.js'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, a file's first render also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};

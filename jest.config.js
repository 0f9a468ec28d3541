const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@sentry',
  'expo',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'uuid',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    transform: {
      '^.+\\.(js|ts|tsx)$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform } },
      ],
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createPlatformProject),
  testTimeout: 120_000,
  maxWorkers: '100%',
};

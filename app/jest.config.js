/** Packages that are published as untranspiled source or only as ES modules. */
const transpiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'standard-navigation',
];

function defineProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testEnvironment: '<rootDir>/test/environment.js',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      '\\.(m?js|tsx?)$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    // Node itself runs the JavaScript files in test/.
    transformIgnorePatterns: [
      '<rootDir>/test/\\w+\\.js$',
      `node_modules/(?!(${transpiledPackages.join('|')})/)`,
    ],
    clearMocks: true,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/globalSetup.js',
  globalTeardown: '<rootDir>/test/globalTeardown.js',
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(defineProject),
};

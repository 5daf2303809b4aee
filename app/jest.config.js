/** Packages that are published as untranspiled source or only as ES modules. */
const transpiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

function defineProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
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
    transformIgnorePatterns: [`node_modules/(?!(${transpiledPackages.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = { testTimeout: 60_000, projects: ['ios', 'android'].map(defineProject) };

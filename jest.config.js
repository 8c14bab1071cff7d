const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/src'],
  clearMocks: true,
};

/** Packages that ship untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@gorhom',
  '@howljs',
  '@shopify/flash-list',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** `*.test.ts`: logic without React Native, in plain Node. */
const logicProject = {
  ...shared,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  transformIgnorePatterns,
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        plugins: [['inline-import', { extensions: ['.sql'] }]],
        caller: { name: 'metro', bundler: 'jest', isServer: true },
      },
    ],
  },
};

/** `*.test.tsx`: screens, components and hooks, once for each platform. */
function createScreenProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      '\\.css$': '<rootDir>/dev/testing/empty.ts',
      // Metro bundles this source file. In the prebuilt one, some callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns,
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  };
}

module.exports = {
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
  // The first render of a test file transforms the whole app when Jest's cache is empty.
  testTimeout: 120_000,
};

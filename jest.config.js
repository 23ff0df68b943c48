/** Dependencies that are published as ES modules, Flow, JSX or assets, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@exodus',
  '@gorhom',
  '@material',
  '@noble',
  '@pchmn',
  '@react-navigation',
  '@shopify',
  'birpc',
  'collapse-white-space',
  'color[^/]*',
  'dom[^/]*',
  'entities',
  'franc',
  'htmlparser2',
  'iso-639-3',
  'iconv-lite',
  'image-dimensions',
  'lodash-es',
  'make-plural',
  'n-gram',
  'open-dyslexic',
  'pretty-bytes',
  'react-error-boundary',
  'standard-navigation',
  'trigram-utils',
  'yaml',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/\\.(cache|preview-data)/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/nativeLibraries/setup.ts'],
    testMatch: ['<rootDir>/src/native/**/*.test.{ts,tsx}'],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      preset: 'jest-expo/node',
      testMatch: ['<rootDir>/{src,strings,webview}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};

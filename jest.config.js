// Jest runs code that imports React Native, once per platform. Vitest runs the rest.
const defaultPreset = require('jest-expo/jest-preset');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  '@?expo',
  'lucide-react-native',
  'marked',
  'lowlight',
  'devlop',
  '@modelcontextprotocol',
  'pkce-challenge',
  'jose',
  'eventsource',
  'mingo',
  '@ai-sdk',
  '@openrouter',
  '@workflow',
  'eventsource-parser',
  'zod/.*\\.js$',
];

function createProject(platform) {
  // Only the default preset configures Babel for a project without a babel.config.js.
  const [transformer, options] = defaultPreset.transform['\\.[jt]sx?$'];
  const babelTransform = [
    transformer,
    {
      ...options,
      caller: { ...options.caller, platform },
      plugins: [require.resolve('./test/support/jestDynamicImportPlugin')],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src/{ui,screens,platform,app},modules}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  maxWorkers: 2,
};

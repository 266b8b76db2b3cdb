const NEEDS_BABEL =
  'react-native|@react-native|expo|@expo|@rn-primitives|nativewind|@shopify|standard-navigation';

const platformProject = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: { '\\.(m?js|jsx|tsx?)$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/empty.ts',
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // The Node build, so that tests can talk to a real server.
      '^axios$': '<rootDir>/../../node_modules/axios/dist/node/axios.cjs',
    },
  };
};

module.exports = {
  projects: ['ios', 'android'].map(platformProject),
  globalSetup: '<rootDir>/testing/start-server.mjs',
  globalTeardown: '<rootDir>/testing/stop-server.mjs',
  testTimeout: 180_000,
  // The app's own timers, such as the queue's backoff, outlive a test.
  forceExit: true,
};

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Watch plugins are no setting of a project.
  const { watchPlugins, ...settings } = preset;
  return {
    ...settings,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@gorhom|react-error-boundary|htmlparser2|dom|entities))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
};

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(project) };

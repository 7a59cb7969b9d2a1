function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transformIgnorePatterns: [
      'node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom|standard-navigation|react-error-boundary)',
    ],
  };
}

// The phone's timezone in every test.
process.env.TZ = 'America/Chicago';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: '100%',
  testTimeout: 30_000,
};

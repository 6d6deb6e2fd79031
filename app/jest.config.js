module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'scripts'],
  setupFilesAfterEnv: ['./src/testing/nativeStandIns.js'],
  transformIgnorePatterns: [
    'node_modules/(?!react-native|@react-native|@react-navigation|standard-navigation|otpauth)',
  ],
  // Screen tests start a real server.
  testTimeout: 120_000,
};

module.exports = {
  projects: [
    '<rootDir>/test/core',
    '<rootDir>/test/mobile',
    '<rootDir>/test/server',
    '<rootDir>/test/native/jest.ios.config.js',
    '<rootDir>/test/native/jest.android.config.js',
  ],
  testTimeout: 60_000,
};

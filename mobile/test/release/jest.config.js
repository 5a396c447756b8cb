module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/release/*.release.ts'],
  testTimeout: 900_000,
};

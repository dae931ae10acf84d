module.exports = {
  ...require('../jest.node'),
  displayName: 'server, SQLite',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

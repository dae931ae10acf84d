module.exports = {
  ...require('../jest.node'),
  displayName: 'server, SQLite',
  roots: ['<rootDir>/test/engines', '<rootDir>/test/sqlite'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

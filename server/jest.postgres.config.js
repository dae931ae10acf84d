module.exports = {
  ...require('./jest.config'),
  displayName: 'server, PostgreSQL',
  roots: ['<rootDir>/test/engines', '<rootDir>/test/postgres'],
  globals: { ENGINE: 'postgres' },
  globalSetup: '<rootDir>/test/start-postgres.ts',
  globalTeardown: '<rootDir>/test/stop-postgres.ts',
};

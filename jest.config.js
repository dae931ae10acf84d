module.exports = {
  projects: [
    '<rootDir>/core',
    '<rootDir>/server',
    '<rootDir>/server/jest.postgres.config.js',
    '<rootDir>/mobile/jest.store.config.js',
    ...['ios', 'android'].map(require('./mobile/jest.phone')),
    '<rootDir>/e2e',
  ],
};

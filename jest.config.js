module.exports = {
  projects: [
    '<rootDir>/core',
    '<rootDir>/server',
    '<rootDir>/server/jest.postgres.config.js',
    '<rootDir>/mobile/jest.store.config.js',
    '<rootDir>/e2e',
  ],
};

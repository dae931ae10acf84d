module.exports = {
  ...require('../jest.node'),
  displayName: 'sync',
  roots: ['<rootDir>/sync'],
  setupFiles: ['<rootDir>/sync/setup.ts'],
};

/** The store imports nothing from React Native, so its tests run in plain Node. */
module.exports = {
  ...require('../jest.node'),
  displayName: 'store',
  roots: ['<rootDir>/store'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

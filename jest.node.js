/** Shared by the test projects that run in plain Node. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  // Jest's resolver can't read this package's map of exports.
  moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
  transform: {
    '\\.ts$': [
      'babel-jest',
      { presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'] },
    ],
  },
};

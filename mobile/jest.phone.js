const { join } = require('node:path');

/** A Jest project that runs the whole app as that platform's bundle would. */
module.exports = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [transformer, options] = preset.transform[scripts];
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: {
      ...preset.transform,
      // Babel looks for its settings where Jest was started, which is the repository's root.
      [scripts]: [transformer, { ...options, configFile: join(__dirname, 'babel.config.js') }],
    },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...require('../jest.node').moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/testing/phone/setup.ts'],
  };
};

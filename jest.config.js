module.exports = { projects: ['<rootDir>/core', '<rootDir>/mobile/jest.store.config.js', '<rootDir>/e2e'] };

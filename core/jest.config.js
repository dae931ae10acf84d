module.exports = { ...require('../jest.node'), displayName: 'core' };

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/projects'],
  testTimeout: 120_000,
};

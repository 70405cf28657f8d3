// Calendar days depend on the zone, so every machine tests in the same one.
process.env.TZ = 'UTC';

module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testTimeout: 60_000,
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
  // This one library ships only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes/)'],
  transform: {
    '\\.[jt]s$': [
      'ts-jest',
      {
        tsconfig: {
          module: 'commonjs',
          target: 'es2022',
          isolatedModules: true,
          allowJs: true,
          rootDir: '.',
        },
      },
    ],
  },
};

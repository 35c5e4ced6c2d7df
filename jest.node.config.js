/** Tests of the domain, the backend, the security rules and the development tools. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{dev,domain,functions,scripts,tests/rules}/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  moduleNameMapper: { '^@/(.+)$': '<rootDir>/$1' },
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  testTimeout: 120_000,
};

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'read-excel-file',
  'write-excel-file',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/__tests__/**/*.test.ts?(x)']),
    // Only screens and device adapters differ by platform.
    createProject('android', ['**/__tests__/**/*.test.tsx', '**/device/__tests__/**/*.test.ts']),
  ],
};

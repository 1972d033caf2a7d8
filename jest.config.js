const expoPreset = require('jest-expo/jest-preset');

// Packages that ship only ES modules, or whose React Native entry is one.
const ES_MODULES =
  'uuid|lucide-react-native|react-error-boundary|@shopify|env-paths|nativewind|@formatjs';
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${ES_MODULES}|`)
);

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/shared'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['\\.node\\.test\\.'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/src/__fixtures__/phoneSetup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    phone('ios'),
    phone('android'),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/backend/**/*.test.ts', '<rootDir>/{src,scripts}/**/*.node.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/dist'],
      transformIgnorePatterns,
    },
  ],
};

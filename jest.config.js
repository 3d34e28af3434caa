const ES_MODULE_PACKAGES = ['@shopify/flash-list', '@gorhom', '@zip.js'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [allowlist, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const babel = [
    transformer,
    { ...babelOptions, presets: ['babel-preset-expo'] },
  ];

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['src', 'dev', 'scripts', 'tests'].map(
      (name) => `<rootDir>/${name}`
    ),
    testMatch: ['**/*.test.ts?(x)'],
    // The storage tests run no platform code, so one preset covers them.
    testPathIgnorePatterns:
      platform === 'android'
        ? ['/tests/storage/']
        : ['/android-[\\w-]+\\.test'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      allowlist.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/tests/support/svg-stub.tsx',
      // The package exports this subpath only under the `import` condition.
      '^@zip.js/zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

// The app shows Japan time on every phone, so tests run in another time zone.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file compiles every route when the cache is cold.
  testTimeout: 300_000,
};

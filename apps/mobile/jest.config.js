const path = require('node:path');

/** Packages that ship only as ES modules. */
const ES_MODULES = 'uuid';

function project(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$': path.join(
        path.dirname(require.resolve('lucide-react-native')),
        'icons/$1.js',
      ),
    },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        babelJest,
        {
          ...babelOptions,
          configFile: require.resolve('./babel.config.js'),
          plugins: [require.resolve('./testing/importAsRequire.js')],
        },
      ],
    },
    transformIgnorePatterns: [ignored.replace('(?!(', `(?!(${ES_MODULES}|`), ...alsoIgnored],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  // One a platform: on a cold cache, every further worker compiles React Native over again.
  maxWorkers: 2,
  testTimeout: 120_000,
};

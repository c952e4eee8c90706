import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const SCRIPTS = '\\.[jt]sx?$';

function project({ watchPlugins, ...preset }) {
  const [babel, { caller }] = preset.transform[SCRIPTS];
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    // The release is built with the React Compiler, so the tests are too.
    transform: {
      ...preset.transform,
      [SCRIPTS]: [babel, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/react-native-skia|uuid|'),
    ),
    setupFiles: [
      ...preset.setupFiles,
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/nativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/cleanConsole.js'],
  };
}

export default { projects: [ios, android].map(project), testTimeout: 180_000 };

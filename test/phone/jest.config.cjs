const { join } = require('node:path');

// Packages that ship Flow, JSX or only ES modules.
const transformedPackages =
  '(@?react-native|@react-navigation|@legendapp|lucide-react-native|supercluster|kdbush|ngraph|yoga-layout)';

const createProject = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  rootDir: join(__dirname, '../..'),
  roots: ['<rootDir>/test/phone'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${transformedPackages})`],
  // Expo's Babel preset compiles `import.meta`, which yoga-layout reads, to this global.
  globals: { __ExpoImportMetaRegistry: {} },
  clearMocks: true,
});

module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 180_000 };

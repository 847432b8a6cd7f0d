const path = require('node:path');

// These packages publish ES modules, Flow or TypeScript only.
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@expo',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

/** Returns the shared configuration of the projects that run React Native on `platform`. */
module.exports = function createNativeConfig(platform) {
  return {
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '^.+\\.(js|ts|tsx)$': [
        'babel-jest',
        { configFile: path.join(__dirname, 'app/babel.config.js') },
      ],
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
  };
};

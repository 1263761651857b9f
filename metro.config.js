const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('escape-string-regexp');

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaultConfig.resolver;

/** @type {import('@react-native/metro-config').MetroConfig} */
module.exports = mergeConfig(defaultConfig, {
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter((extension) => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
    // The server's tools create and delete directories fast enough to crash Metro's file watcher.
    blockList: [new RegExp(`^${escapeRegExp(path.join(__dirname, 'server'))}`)],
  },
});

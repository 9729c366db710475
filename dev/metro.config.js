const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project root.
config.watchFolders = [
  '../src',
  '../assets',
  '../modules',
  '../node_modules',
  '../server/daytake',
].map((directory) => path.resolve(__dirname, directory));

module.exports = config;

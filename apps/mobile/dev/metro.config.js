const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// This project is not a workspace, so by default Metro would not watch src/ or the packages.
config.watchFolders = appConfig.watchFolders;

// The preview loads modules as lazily as the app does, so that its start can be timed in the app's place.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;

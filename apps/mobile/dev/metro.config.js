const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The preview loads modules as lazily as the app does, so that its start can be timed in the app's place.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules lie above this project root.
config.watchFolders = [path.join(__dirname, '..')];
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;

// The browser bundle has the app config, and so the feed port, compiled in.
config.cacheVersion = `feed-port-${process.env.FEED_PORT}`;

module.exports = config;

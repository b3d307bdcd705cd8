const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The app and node_modules lie above this project. Without this, hot reload silently fails.
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;

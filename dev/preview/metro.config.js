const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '../..')];
config.resolver.blockList = appConfig.resolver.blockList;

module.exports = config;

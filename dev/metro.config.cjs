const { join } = require('node:path');

const config = require('../config/metro.cjs')(__dirname);
config.watchFolders = [join(__dirname, '..')];

module.exports = config;

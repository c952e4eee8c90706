module.exports = require('../config/metro.cjs')(__dirname);

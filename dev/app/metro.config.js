module.exports = require('@shuttle/mobile/create-metro-config')(__dirname);

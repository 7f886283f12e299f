const productConfig = require('@shuttle/mobile/app.config');

module.exports = { ...productConfig, name: 'Shuttle (dev)' };

const { expo } = require('@rootling/mobile/app.json');

// The same app, with its asset paths made relative to this directory.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../apps/mobile/assets/'));

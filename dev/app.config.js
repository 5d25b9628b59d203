const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

// Icons and plugins apply to native builds, which use the root configuration.
module.exports = { name, slug, scheme, version, userInterfaceStyle, web: { output: 'single' } };

const { createMetroConfig } = require('../scripts/createMetroConfig');
const appConfig = require('./app.config');

// The web bundle inlines the app configuration, with the server's port, into a cached module.
module.exports = { ...createMetroConfig(__dirname), cacheVersion: JSON.stringify(appConfig) };

const path = require('node:path');
const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
// SQLite and the QR decoder run as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// Expo watches only workspaces, and the app's source is in none.
config.watchFolders.push(path.join(__dirname, '../src'));

module.exports = config;

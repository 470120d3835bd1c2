const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Serves sql.js's WebAssembly module from node_modules.
config.resolver.assetExts.push('wasm');

module.exports = config;

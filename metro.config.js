const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The preview's SQLite stand-in loads its WebAssembly binary as an asset.
config.resolver.assetExts.push('wasm');
// The benchmark's peers are not part of the app.
config.resolver.blockList.push(/benchmarks[\\/]node_modules/);

module.exports = config;

const { copyFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Metro does not bundle MapLibre's web worker, so it is served as a plain file.
const WORKER = 'maplibre-gl-worker.mjs';
copyFileSync(require.resolve(`maplibre-gl/dist/${WORKER}`), path.join(__dirname, 'public', WORKER));

const config = getDefaultConfig(__dirname);
// The map's glyphs.
config.resolver.assetExts.push('pbf');

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would draw phones smaller than the web.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

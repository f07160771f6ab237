const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// The address is compiled into the entry, so a cached copy would ship an earlier build's server.
config.cacheVersion = `api ${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

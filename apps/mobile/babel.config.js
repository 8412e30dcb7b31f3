/** A browser runs worklets as plain functions, so it needs no second copy of their source. */
const WEB_WORKLETS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web')
    ? {
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
        plugins: [['react-native-worklets/plugin', WEB_WORKLETS]],
      }
    : { presets: ['babel-preset-expo'] };

// A config plugin. Android would otherwise build the activity anew when the text size, the display
// size or the language changes, which ends a drill and shuts expo-speech's engine down for good.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGES = [
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'smallestScreenSize',
  'locale',
  'layoutDirection',
];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...handled, ...CHANGES])].join('|');
    return mod;
  });

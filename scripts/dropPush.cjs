// A config plugin. Expo applies expo-notifications' own plugin unasked, which adds the push
// entitlement. The daily reminder is local and needs none.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

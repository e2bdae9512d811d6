// A config plugin. The plugin of expo-notifications adds the push entitlement, and the daily reminder
// is local and needs none. This one must be listed before it, so that it runs after it.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

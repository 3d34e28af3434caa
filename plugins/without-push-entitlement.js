const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the `aps-environment` entitlement, which expo-notifications always adds
 * and local notifications do not need. Mods run in reverse order of registration,
 * so this plugin must precede expo-notifications in `app.json`.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};

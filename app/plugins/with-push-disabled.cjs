const { withEntitlementsPlist } = require('expo/config-plugins');

// Every notification is local. Plugins run in reverse order, so this is listed before expo-notifications.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

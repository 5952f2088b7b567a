const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for Apple's push service. The app raises its own notifications, and a free
// Apple account cannot sign an app that has this entitlement.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

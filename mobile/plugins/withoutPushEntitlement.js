const { withEntitlementsPlist } = require("expo/config-plugins");

/** Reminders are local, but expo-notifications' plugin asks for push on iOS all the same. */
module.exports = (config) =>
    withEntitlementsPlist(config, (entitlements) => {
        delete entitlements.modResults["aps-environment"];
        return entitlements;
    });

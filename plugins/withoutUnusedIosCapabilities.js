const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/** expo-notifications adds the push entitlement, although local notifications do not need it. */
function removePushEntitlement(config) {
  delete config.modResults["aps-environment"];
  return config;
}

/** expo-task-manager adds the "fetch" mode, whereas expo-background-task uses "processing". */
function removeBackgroundFetch(config) {
  const { UIBackgroundModes = [] } = config.modResults;
  config.modResults.UIBackgroundModes = UIBackgroundModes.filter((mode) => mode !== "fetch");
  return config;
}

/** List this plugin before the libraries' plugins, because mods run in reverse order. */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeBackgroundFetch);
};

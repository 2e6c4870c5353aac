import { withEntitlementsPlist, withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** expo-widgets adds the push entitlement even when `enablePushNotifications` is false. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager adds the `fetch` mode for every app. A location task needs only `location`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const backgroundModes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = backgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);

export default withoutUnusedCapabilities;

import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the APNs entitlement that expo-notifications adds: local notifications need none.
 * Mods run in reverse order, so `plugins` must list this one before `expo-notifications`.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;

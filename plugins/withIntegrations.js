const {
  AndroidConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const LIBRARY_PLUGINS = [
  [
    'expo-calendar',
    {
      calendarPermission:
        'Shows your next meeting, and lets the assistant read or add events when you ask.',
      remindersPermission: 'Lets the assistant read or add reminders when you ask.',
    },
  ],
  [
    'expo-contacts',
    { contactsPermission: 'Lets the assistant look up or add a contact when you ask.' },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Shows local weather, places near you and when to leave for your next meeting.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    '@kingstinct/react-native-healthkit',
    {
      NSHealthShareUsageDescription:
        'Lets the assistant read your steps, sleep, heart rate and workouts when you ask.',
      NSHealthUpdateUsageDescription: false,
      background: false,
    },
  ],
  'react-native-health-connect',
];

const USAGE_DESCRIPTIONS = {
  NSAppleMusicUsageDescription: 'Lets the assistant find and play music when you ask.',
  NSHomeKitUsageDescription:
    'Lets the assistant check and control your accessories and scenes when you ask.',
};

const HEALTH_PERMISSIONS = ['READ_STEPS', 'READ_SLEEP', 'READ_HEART_RATE', 'READ_EXERCISE'].map(
  (name) => `android.permission.health.${name}`,
);

function withUsageDescriptions(config) {
  return withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, USAGE_DESCRIPTIONS);
    return modConfig;
  });
}

function withHomeKitEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.homekit'] = true;
    return modConfig;
  });
}

/** The native configuration of the nine integrations. */
module.exports = function withIntegrations(config) {
  return withPlugins(config, [
    ...LIBRARY_PLUGINS,
    withUsageDescriptions,
    withHomeKitEntitlement,
    [AndroidConfig.Permissions.withPermissions, HEALTH_PERMISSIONS],
    [
      AndroidConfig.Permissions.withBlockedPermissions,
      ['android.permission.ACCESS_BACKGROUND_LOCATION'],
    ],
  ]);
};

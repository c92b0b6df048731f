const { withInfoPlist, withPlugins } = require('expo/config-plugins');
const withAppTargetSource = require('./withAppTargetSource');

/** The prefix must match the identifiers in ContinuedProcessingModule.swift. */
function withTaskIdentifier(config) {
  return withInfoPlist(config, (modConfig) => {
    const identifiers = modConfig.modResults.BGTaskSchedulerPermittedIdentifiers ?? [];
    modConfig.modResults.BGTaskSchedulerPermittedIdentifiers = [
      ...new Set([...identifiers, `${config.ios.bundleIdentifier}.run.*`]),
    ];
    return modConfig;
  });
}

/** The iOS side of background work. Android's service comes from react-native-notify-kit. */
module.exports = function withBackgroundRuns(config) {
  return withPlugins(config, [
    withTaskIdentifier,
    [
      withAppTargetSource,
      {
        fileName: 'BackgroundLaunch.swift',
        launchStatement: 'startJavaScriptWithoutScene(factory)',
      },
    ],
  ]);
};

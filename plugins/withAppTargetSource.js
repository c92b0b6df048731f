const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { IOSConfig, withAppDelegate } = require('expo/config-plugins');

const LAUNCH_ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions';

/** Compiles `plugins/ios/<fileName>` into the app target, and runs `launchStatement` at launch. */
module.exports = function withAppTargetSource(config, { fileName, launchStatement }) {
  const configWithSource = IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: fileName,
    contents: readFileSync(join(__dirname, 'ios', fileName), 'utf8'),
    overwrite: true,
  });
  if (!launchStatement) return configWithSource;
  return withAppDelegate(configWithSource, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(launchStatement)) return modConfig;
    if (!contents.includes(LAUNCH_ANCHOR)) {
      throw new Error(`AppDelegate.swift does not contain "${LAUNCH_ANCHOR.trim()}"`);
    }
    modConfig.modResults.contents = contents.replace(
      LAUNCH_ANCHOR,
      `    ${launchStatement}\n${LAUNCH_ANCHOR}`,
    );
    return modConfig;
  });
};

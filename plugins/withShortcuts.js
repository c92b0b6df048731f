const {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');
const withAndroidXmlResource = require('./withAndroidXmlResource');
const withAppTargetSource = require('./withAppTargetSource');

const META_DATA_NAME = 'android.app.shortcuts';

// Each is a plain link. Opening the app runs the due checks.
const ANDROID_SHORTCUTS = [
  { id: 'ask', label: 'Ask', link: 'draft' },
  { id: 'new_task', label: 'New task', link: 'open?kind=new_task' },
  { id: 'run_due_checks', label: 'Run due checks', link: 'open?kind=tasks' },
];

function createShortcutsXml({ scheme, android }) {
  const shortcut = ANDROID_SHORTCUTS.map(({ id, link }) => ({
    $: {
      'android:shortcutId': id,
      'android:icon': '@mipmap/ic_launcher',
      'android:shortcutShortLabel': `@string/shortcut_${id}`,
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': `${scheme}://${link}`,
        'android:targetPackage': android.package,
        'android:targetClass': `${android.package}.MainActivity`,
      },
    },
  }));
  return {
    shortcuts: { $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' }, shortcut },
  };
}

function withShortcutLabels(config) {
  return withStringsXml(config, (modConfig) => {
    const items = ANDROID_SHORTCUTS.map(({ id, label }) =>
      AndroidConfig.Resources.buildResourceItem({ name: `shortcut_${id}`, value: label }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
}

function withShortcutMetaData(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA_NAME),
      { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });
}

/** App Intents on iOS and launcher shortcuts on Android. */
module.exports = function withShortcuts(config) {
  return withPlugins(config, [
    [withAppTargetSource, { fileName: 'AgentIntents.swift' }],
    [withAndroidXmlResource, { name: 'shortcuts', xml: createShortcutsXml(config) }],
    withShortcutLabels,
    withShortcutMetaData,
  ]);
};

import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { parseAppLink } from '../../src/core/launch/appLinks';
import { SYSTEM_WIDGET_NAMES } from '../../src/core/system-widgets/SystemWidgets';
import { runPrebuild } from './runPrebuild';

const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.aitaskagent'] };

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = runPrebuild();
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

const readOutput = (path: string) => readFileSync(join(outputDirectory, path), 'utf8');
const readPropertyList = (path: string) => plist.parse(readOutput(`ios/${path}`));
const matchAll = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]!);

describe('iOS', () => {
  const readInfo = () => readPropertyList('AiTaskAgent/Info.plist');

  test('has the app, share and widget targets', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
    const names = IOSConfig.Target.getNativeTargets(project).map(([, { name }]) =>
      name.replaceAll('"', ''),
    );

    expect(names.sort()).toEqual(['AiTaskAgent', 'ExpoWidgetsTarget', 'expo-sharing-extension']);
  });

  test('compiles the intents and the launch code into the app target', () => {
    const buildPhases = matchAll(
      readOutput('ios/AiTaskAgent.xcodeproj/project.pbxproj'),
      /files = \(([^)]*)\)/g,
    );
    const appSources = buildPhases.find((files) => files.includes('AppDelegate.swift'))!;

    expect(matchAll(appSources, /(\w+)\.swift/g)).toEqual(
      expect.arrayContaining(['AgentIntents', 'BackgroundLaunch', 'BackupExclusion']),
    );
  });

  test.each(['excludeAppDataFromBackup()', 'startJavaScriptWithoutScene(factory)'])(
    'calls %s at launch',
    (statement) => {
      expect(readOutput('ios/AiTaskAgent/AppDelegate.swift')).toContain(statement);
    },
  );

  test('gives the app only the entitlements that it uses', () => {
    expect(readPropertyList('AiTaskAgent/AiTaskAgent.entitlements')).toEqual({
      ...APP_GROUP,
      'com.apple.developer.healthkit': true,
      'com.apple.developer.homekit': true,
    });
  });

  test.each(['ExpoWidgetsTarget', 'expo-sharing-extension'])(
    'gives %s only the app group',
    (name) => {
      expect(readPropertyList(`${name}/${name}.entitlements`)).toEqual(APP_GROUP);
    },
  );

  test('declares only the usage descriptions that the app needs', () => {
    expect(matchAll(Object.keys(readInfo()).join(), /NS(\w+)UsageDescription/g).sort()).toEqual([
      'AppleMusic',
      'Calendars',
      'CalendarsFullAccess',
      'Camera',
      'Contacts',
      'FaceID',
      'HealthShare',
      'HomeKit',
      'LocalNetwork',
      'LocationWhenInUse',
      'PhotoLibrary',
      'Reminders',
      'RemindersFullAccess',
    ]);
  });

  test('keeps no default usage text of a library', () => {
    expect(readOutput('ios/AiTaskAgent/Info.plist')).not.toMatch(
      /Allow \$\(PRODUCT_NAME\)|Dev Launcher/,
    );
  });

  test('permits only scheduled checks and continued runs in the background', () => {
    expect(readInfo()).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: [
        'app.aitaskagent.run.*',
        'com.expo.modules.backgroundtask.processing',
      ],
    });
  });

  test('adopts the scene life cycle', () => {
    expect(readInfo()).toHaveProperty('UIApplicationSceneManifest');
  });

  test('accepts text, links, images and files from the share sheet', () => {
    expect(
      matchAll(
        readOutput('ios/expo-sharing-extension/Info.plist'),
        /ActivationSupports(\w+)/g,
      ).sort(),
    ).toEqual(['FileWithMaxCount', 'ImageWithMaxCount', 'Text', 'WebURLWithMaxCount']);
  });

  test.each(SYSTEM_WIDGET_NAMES)('bundles the %s widget', (name) => {
    expect(readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
  });
});

describe('Android', () => {
  const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const readResource = (path: string) => readOutput(`android/app/src/main/res/${path}`);
  let manifest: AndroidConfig.Manifest.AndroidManifest;

  beforeAll(async () => {
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  /** Gradle merges these into the app's manifest. Manifests inside Maven artifacts are not seen. */
  function listLibraryPermissions(): string[] {
    const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
      packages: Record<string, { dev?: boolean }>;
    };
    const manifestPaths = [
      ...Object.keys(packages).filter((path) => !packages[path]!.dev),
      ...readdirSync('modules').map((name) => join('modules', name)),
    ]
      .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    return manifestPaths.flatMap((path) =>
      matchAll(readFileSync(path, 'utf8'), /<uses-permission\s[^>]*android:name="([^"]+)"/g),
    );
  }

  test('requests only the permissions that the app uses', () => {
    const entries = manifest.manifest['uses-permission']!.map(({ $ }) => $);
    const names = new Set([
      ...entries.map((entry) => entry['android:name']),
      ...listLibraryPermissions(),
    ]);
    for (const entry of entries)
      if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);

    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_CALENDAR',
      'WRITE_CONTACTS',
      'health.READ_EXERCISE',
      'health.READ_HEART_RATE',
      'health.READ_SLEEP',
      'health.READ_STEPS',
    ]);
  });

  test('declares a private dataSync foreground service', () => {
    expect(getMainApplicationOrThrow(manifest).service).toContainEqual({
      $: {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'dataSync',
      },
    });
  });

  test('turns system backup off', () => {
    expect(getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('excludes all data from a device transfer', async () => {
    const rules = await XML.parseXMLAsync(readResource('xml/data_extraction_rules.xml'));

    expect(rules).toHaveProperty(
      ['data-extraction-rules', 'device-transfer', 0, 'exclude'],
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        $: { domain, path: '.' },
      })),
    );
  });

  test.each([
    ['VIEW', { 'android:scheme': 'aitaskagent' }],
    ['SEND', { 'android:mimeType': 'text/*' }],
    ['SEND', { 'android:mimeType': 'application/pdf' }],
    ['SEND_MULTIPLE', { 'android:mimeType': 'image/*' }],
  ])('receives %s for %o', (action, attributes) => {
    const intentFilter = getMainActivityOrThrow(manifest)['intent-filter']!.find(
      (candidate) => candidate.action?.[0]?.$['android:name'] === `android.intent.action.${action}`,
    );

    expect(intentFilter?.data).toContainEqual({ $: attributes });
  });

  test('declares a receiver for each widget', () => {
    expect(getMainApplicationOrThrow(manifest).receiver?.map(({ $ }) => $['android:name'])).toEqual(
      SYSTEM_WIDGET_NAMES.map((name) => `.widget.${name}`),
    );
  });

  test('gives each launcher shortcut a link that the app understands', () => {
    expect(
      matchAll(readResource('xml/shortcuts.xml'), /android:data="([^"]+)"/g).map(parseAppLink),
    ).toEqual([
      { kind: 'draft', text: '' },
      { kind: 'open', target: { kind: 'new_task' } },
      { kind: 'open', target: { kind: 'tasks' } },
    ]);
  });

  test('has the notification icon', () => {
    expect(
      existsSync(
        join(outputDirectory, 'android/app/src/main/res/drawable-xhdpi/ic_notification.png'),
      ),
    ).toBe(true);
  });
});

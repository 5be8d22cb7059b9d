import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT, FRONTEND_DIRECTORY } from '../../tooling';

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
function resolveNativeConfig(variant) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: FRONTEND_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, APP_VARIANT: variant },
  });
  const config = JSON.parse(output.toString());
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, ...android, manifest: android.manifest.manifest };
}

describe('release build', () => {
  let release;
  beforeAll(() => {
    release = resolveNativeConfig(undefined);
  });

  it('adopts the scene life cycle that the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = release.infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  it('supports iPads', () => {
    expect(release.config.ios.supportsTablet).toBe(true);
  });

  it('allows every orientation', () => {
    expect(release.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(release.manifest.application[0].activity[0].$['android:screenOrientation']).toBe(
      'unspecified',
    );
  });

  it('keeps the light appearance', () => {
    const androidStyle = release.strings.resources.string.find(
      ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
    );

    expect(release.infoPlist.UIUserInterfaceStyle).toBe('Light');
    expect(androidStyle._).toBe('light');
  });

  it("opts out of Android's forced dark mode", () => {
    const theme = release.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

    expect(theme.item.find(({ $ }) => $.name === 'android:forceDarkAllowed')._).toBe('false');
  });

  it('keeps the Android activity when a Bluetooth scanner connects', () => {
    const [activity] = release.manifest.application[0].activity;

    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  it('asks on iOS only for the camera and the local network, and says why', () => {
    const usageEntries = Object.entries(release.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: 'Tankside uses the camera to scan tank labels.',
      NSLocalNetworkUsageDescription: 'Tankside syncs with your lab’s server on this network.',
    });
  });

  it('declares on Android only the permissions that the app uses', () => {
    const permissionNames = release.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('allows no plain HTTP', () => {
    expect(release.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(release.manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it("raises AsyncStorage's size limit on Android", () => {
    expect(release.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  it('includes the records in device backups', () => {
    expect(release.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(release.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});

describe('development build', () => {
  let development;
  beforeAll(() => {
    development = resolveNativeConfig('development');
  });

  it('allows HTTP on the local network', () => {
    expect(development.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  });

  it('has its own application ID', () => {
    expect(development.config.ios.bundleIdentifier).toMatch(/\.dev$/);
    expect(development.config.android.package).toMatch(/\.dev$/);
  });
});

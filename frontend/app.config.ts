import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Expo CLI runs this file in Node, whose types the app does not load.
declare const process: { env: { APP_VARIANT?: string; APP_ID?: string } };

/** The app stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const PRIMARY_COLOR = '#047857';
const PAGE_COLOR = '#f5f8f7';

/** A development build installs beside the release build, and may use HTTP on the local network. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const releaseAppId = process.env.APP_ID ?? 'org.tankside.app';
const appId = isDevelopmentBuild ? `${releaseAppId}.dev` : releaseAppId;

const config: ExpoConfig = {
  name: isDevelopmentBuild ? 'Tankside Dev' : 'Tankside',
  slug: 'tankside',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  primaryColor: PRIMARY_COLOR,
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
      NSLocalNetworkUsageDescription: 'Tankside syncs with your lab’s server on this network.',
      // In solo mode the device holds the only copy of the records.
      RCTAsyncStorageExcludeFromBackup: false,
      // For the green splash screen, which shows before the app can set the style.
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    },
  },
  android: {
    package: appId,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/logo-mark.png',
      monochromeImage: './assets/logo-mark.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Expo's template and some libraries declare these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Without the scene life cycle, an app that is built with Xcode 27 stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Tankside uses the camera to scan tank labels.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo-mark.png', imageWidth: 260, backgroundColor: PRIMARY_COLOR },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    './plugins/withAndroidBackupRules.ts',
    './plugins/withAndroidKeyboardChanges.ts',
    './plugins/withAndroidStorageSize.ts',
    './plugins/withAndroidTheme.ts',
  ],
};

export default config;

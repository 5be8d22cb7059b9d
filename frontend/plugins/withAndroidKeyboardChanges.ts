import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * A Bluetooth scanner or keyboard that connects or sleeps changes the `navigation` configuration.
 * Android would recreate the activity, which closes the open screen and discards its input.
 */
const withAndroidKeyboardChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const handledChanges = new Set(activity.$['android:configChanges']?.split('|'));
    activity.$['android:configChanges'] = [...handledChanges.add('navigation')].join('|');
    return manifestConfig;
  });

export default withAndroidKeyboardChanges;

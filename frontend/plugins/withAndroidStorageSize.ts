import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const MAX_DATABASE_SIZE_MB = 1024;

/** Raises AsyncStorage's limit on Android from its default of 6 MB. */
const withAndroidStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });

export default withAndroidStorageSize;

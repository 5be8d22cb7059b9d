import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** AsyncStorage's database. Files are left out, since Android drops a backup of over 25 MB. */
const RULES = { include: { $: { domain: 'database', path: '.' } } };

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = `${modConfig.modRequest.platformProjectRoot}/app/src/main/res/xml`;
      // Android 11 and earlier read the first file, later versions the second.
      await XML.writeXMLAsync({
        path: `${xmlDirectory}/backup_rules.xml`,
        xml: { 'full-backup-content': RULES },
      });
      await XML.writeXMLAsync({
        path: `${xmlDirectory}/data_extraction_rules.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES } },
      });
      return modConfig;
    },
  ]);

/** Includes the records in device backups. The rules of expo-secure-store would leave them out. */
const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

export default withAndroidBackupRules;

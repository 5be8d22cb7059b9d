import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const THEME_ITEMS = [
  // The date picker and the text selection handles use this colour.
  { name: 'colorAccent', value: '@color/colorPrimary' },
  // In dark mode, some vendors' systems invert a light app, and so the tank colours.
  { name: 'android:forceDarkAllowed', value: 'false', targetApi: '29' },
];

const withAndroidTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    for (const item of THEME_ITEMS) {
      stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
        ...item,
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
      });
    }
    return stylesConfig;
  });

export default withAndroidTheme;

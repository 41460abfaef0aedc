const { AndroidConfig, withPlugins } = require('expo/config-plugins');
const withCarPlay = require('./withCarPlay');

const ICON_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');

// A head unit draws its buttons' glyphs from a font in the native project.
const iconFontOptions = {
  ios: { fonts: [ICON_FONT_PATH] },
  android: {
    fonts: [{ fontFamily: 'CarIcons', fontDefinitions: [{ path: ICON_FONT_PATH, weight: 400 }] }],
  },
};

// The library's manifest declares the Android Auto service, and these for features that are unused.
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'com.google.android.gms.permission.CAR_FUEL',
  'com.google.android.gms.permission.CAR_MILEAGE',
  'com.google.android.gms.permission.CAR_SPEED',
];

/** Apple grants the CarPlay entitlement per team, and without `hasCarPlay` any team can sign the app. */
module.exports = function withCarDisplay(config, { hasCarPlay }) {
  config = withPlugins(config, [['expo-font', iconFontOptions]]);
  config = AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);
  return hasCarPlay ? withCarPlay(config) : config;
};

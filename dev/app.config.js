import appConfig from '../frontend/app.config.js';

const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android, extra } =
  appConfig;

// A development build of frontend/ loads this project, so it keeps that app's identity.
export default {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  extra,
};

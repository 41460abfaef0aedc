const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { withAppDelegate, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const SUPPORT_CODE_PATH = join(__dirname, 'CarPlaySupport.swift');
const SUPPORT_CODE_HEADING = '\n// MARK: - CarPlay, added by plugins/withCarPlay.js\n\n';
const DELEGATE_CREATION = /let delegate = \w*ReactNativeDelegate\(\)/;

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneClassName: 'UIWindowScene',
        UISceneConfigurationName: 'Phone',
        UISceneDelegateClassName: 'PhoneSceneDelegate',
      },
    ],
    CPTemplateApplicationSceneSessionRoleApplication: [
      {
        UISceneClassName: 'CPTemplateApplicationScene',
        UISceneConfigurationName: 'CarPlayHeadUnit',
        UISceneDelegateClassName: 'HeadUnitSceneDelegate',
      },
    ],
  },
};

/** `appDelegate` with the support code, which replaces that of an earlier prebuild. */
function addSupportCode(appDelegate) {
  if (!DELEGATE_CREATION.test(appDelegate) || !appDelegate.includes('factory.startReactNative(')) {
    throw new Error('AppDelegate.swift must create ReactNativeDelegate and call startReactNative');
  }
  const [expoCode] = appDelegate.split(SUPPORT_CODE_HEADING);
  return (
    expoCode.replace(DELEGATE_CREATION, 'let delegate = CarPlayReactNativeDelegate()') +
    SUPPORT_CODE_HEADING +
    readFileSync(SUPPORT_CODE_PATH, 'utf8')
  );
}

module.exports = function withCarPlay(config) {
  config = withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.carplay-maps'] = true;
    return mod;
  });
  config = withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return mod;
  });
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = addSupportCode(mod.modResults.contents);
    return mod;
  });
};

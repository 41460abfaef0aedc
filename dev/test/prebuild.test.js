import { readFileSync } from 'node:fs';
import withCarDisplay from '../../frontend/plugins/withCarDisplay.js';
import { FRONTEND_DIRECTORY } from '../expo.js';
import { runPrebuild } from './support/prebuild.js';

const CAR_LIBRARY = '@iternio/react-native-auto-play';

function readPackageFile(path) {
  return readFileSync(new URL(`../../node_modules/${path}`, import.meta.url), 'utf8');
}

let project;

beforeAll(async () => {
  project = await runPrebuild({
    PUBLIC_URL: 'https://drives.example.test',
    ANDROID_MAPS_API_KEY: 'maps-key',
    IOS_CARPLAY: 'true',
  });
}, 180_000);

describe('the iOS project', () => {
  test.each(['audio', 'location'])('has the background mode %s', (mode) => {
    expect(project.infoPlist.UIBackgroundModes).toContain(mode);
  });

  test.each([
    ['NSLocationWhenInUseUsageDescription', 'guide you along the route'],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'while your phone is locked'],
    ['NSMotionUsageDescription', 'never asks for it'],
    ['NSCameraUsageDescription', 'garage'],
    ['NSPhotoLibraryUsageDescription', 'garage'],
  ])('explains %s', (key, expectedText) => {
    expect(project.infoPlist[key]).toContain(expectedText);
  });

  test('does not ask for the microphone', () => {
    expect(Object.keys(project.infoPlist)).not.toContain('NSMicrophoneUsageDescription');
  });

  test('opens links to the public host', () => {
    expect(project.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:drives.example.test',
    ]);
  });
});

describe('the Android project', () => {
  function findPermission(name) {
    return project.manifest['uses-permission']
      .map((element) => element.$)
      .find((attributes) => attributes['android:name'] === `android.permission.${name}`);
  }

  test.each(['ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE_LOCATION'])(
    'requests %s',
    (name) => {
      expect(findPermission(name)).toEqual({ 'android:name': `android.permission.${name}` });
    },
  );

  test('removes the microphone permission that libraries add', () => {
    expect(findPermission('RECORD_AUDIO')['tools:node']).toBe('remove');
  });

  test('opens share links to the public host', () => {
    const filters = project.manifest.application[0].activity[0]['intent-filter'];

    expect(filters.find((filter) => filter.$?.['android:autoVerify']).data[0].$).toEqual({
      'android:scheme': 'https',
      'android:host': 'drives.example.test',
      'android:pathPrefix': '/d/',
    });
  });

  test('carries the map key', () => {
    expect(project.manifest.application[0]['meta-data'].map((element) => element.$)).toContainEqual(
      {
        'android:name': 'com.google.android.geo.API_KEY',
        'android:value': 'maps-key',
      },
    );
  });
});

describe('CarPlay', () => {
  test('has the navigation entitlement', () => {
    expect(project.entitlements['com.apple.developer.carplay-maps']).toBe(true);
  });

  test.each([
    ['UIWindowSceneSessionRoleApplication', 'PhoneSceneDelegate'],
    ['CPTemplateApplicationSceneSessionRoleApplication', 'HeadUnitSceneDelegate'],
  ])('gives the scene %s to %s', (role, className) => {
    const scenes = project.infoPlist.UIApplicationSceneManifest.UISceneConfigurations;

    expect(scenes[role].map((scene) => scene.UISceneDelegateClassName)).toEqual([className]);
  });

  test.each([
    ['starts React Native without a phone scene', 'factory.startReactNative('],
    ['declares the phone scene', '@objc(PhoneSceneDelegate)'],
    ['forwards the link that launched the app', 'openURLContexts: connectionOptions.urlContexts'],
    ['keeps the splash screen off the car', 'let delegate = CarPlayReactNativeDelegate()'],
  ])('%s', (_behavior, expectedCode) => {
    expect(project.appDelegate).toContain(expectedCode);
  });

  // No test compiles Swift, so these catch an upgrade that renames what the generated code relies on.
  test.each([
    [
      'getRootViewForAutoplayWithModuleName:initialProperties:',
      `${CAR_LIBRARY}/ios/utils/ViewUtils.swift`,
    ],
    ['"AutoPlayRoot"', `${CAR_LIBRARY}/ios/scenes/SceneStore.swift`],
    ['recreateRootView(', 'expo/ios/AppDelegates/ExpoReactNativeFactory.swift'],
    [
      'func customize(_ rootView: UIView)',
      'expo/ios/AppDelegates/ExpoReactNativeFactoryDelegate.swift',
    ],
    ['willConnectTo session: UISceneSession', 'expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'],
  ])('spells %s as %s does', (name, path) => {
    expect(project.appDelegate).toContain(name);
    expect(readPackageFile(path)).toContain(name);
  });

  test.each(['entitlements', 'appDelegate'])(
    'leaves the %s alone without the setting',
    (modName) => {
      const config = { _internal: { projectRoot: FRONTEND_DIRECTORY } };

      const { mods } = withCarDisplay(config, { hasCarPlay: false });

      expect(Object.keys(mods.ios)).not.toContain(modName);
    },
  );

  test('bundles the icon font', () => {
    expect(project.infoPlist.UIAppFonts).toContain('MaterialCommunityIcons.ttf');
  });
});

describe('Android Auto', () => {
  const libraryManifest = readPackageFile(`${CAR_LIBRARY}/android/src/main/AndroidManifest.xml`);

  test('gets its navigation service from the library', () => {
    expect(libraryManifest).toContain('androidx.car.app.category.NAVIGATION');
  });

  test('keeps only the permissions of the library that guidance needs', () => {
    const removedNames = project.manifest['uses-permission']
      .filter((element) => element.$['tools:node'] === 'remove')
      .map((element) => element.$['android:name']);

    const keptNames = [...libraryManifest.matchAll(/<uses-permission android:name="(.+?)"/g)]
      .map(([_match, name]) => name)
      .filter((name) => !removedNames.includes(name));

    expect(keptNames).toEqual([
      'androidx.car.app.NAVIGATION_TEMPLATES',
      'androidx.car.app.MAP_TEMPLATES',
      'androidx.car.app.ACCESS_SURFACE',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('bundles the icon font', () => {
    expect(project.androidFontNames).toContain('material_community_icons.ttf');
  });
});

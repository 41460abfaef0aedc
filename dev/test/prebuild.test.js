import { runPrebuild } from './support/prebuild.js';

let project;

beforeAll(async () => {
  project = await runPrebuild({
    PUBLIC_URL: 'https://drives.example.test',
    ANDROID_MAPS_API_KEY: 'maps-key',
  });
}, 180_000);

describe('the iOS project', () => {
  test.each(['audio', 'location'])('has the background mode %s', (mode) => {
    expect(project.infoPlist.UIBackgroundModes).toContain(mode);
  });

  test.each([
    ['NSLocationWhenInUseUsageDescription', 'guide you along the route'],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'while your phone is locked'],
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

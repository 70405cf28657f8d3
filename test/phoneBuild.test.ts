import { runExpo } from '../dev/host/expoCli';

let config, infoPlist, manifest;

beforeAll(async () => {
  config = JSON.parse(await runExpo('config', '--type', 'introspect', '--json'));
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

test('iOS asks only for photos and the camera, in our own words', () => {
  const reasons = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // The dev client adds this one, with a build step that strips it from release builds.
  const ours = reasons.filter((key) => key !== 'NSLocalNetworkUsageDescription');
  expect(ours.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of ours) expect(infoPlist[key]).toMatch(/^Tagroll /);
  expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
});

test('Android asks for no microphone, video, audio, overlay or biometrics', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual(
    [
      'ACCESS_MEDIA_LOCATION',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ],
  );
});

test('Android backs up by our rules, and neither build has the barcode scanner', () => {
  const { android, ios } = config._internal.modResults;
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const key = 'expo.camera.barcode-scanner-enabled';
  expect([
    android.gradleProperties.find((property) => property.key === key)?.value,
    ios.podfileProperties[key],
  ]).toEqual(['false', 'false']);
});

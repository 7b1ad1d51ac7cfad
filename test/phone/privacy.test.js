import fs from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '../../scripts/phone/project';
import { listLinkedLibraries } from './support/autolinking';
import {
  readAndroidResource,
  readAppManifest,
  readInfoPlist,
  readPlist,
  readText,
  readXml,
} from './support/nativeFiles';
import { listBuildPhaseFiles } from './support/xcodeProject';

// Some libraries select AndroidManifestNew.xml in their build.gradle.
const RELEASE_MANIFEST_PATHS = [
  'src/main/AndroidManifest.xml',
  'src/main/AndroidManifestNew.xml',
  'src/release/AndroidManifest.xml',
];

async function readLibraryManifests() {
  const libraries = await listLinkedLibraries('android');
  return libraries
    .flatMap(library => library.sourceDirectories)
    .concat(resolveProjectPath('node_modules/react-native/ReactAndroid'))
    .flatMap(directory =>
      RELEASE_MANIFEST_PATHS.map(manifestPath =>
        path.join(directory, manifestPath),
      ),
    )
    .filter(manifestPath => fs.existsSync(manifestPath))
    .map(manifestPath => readXml(manifestPath).manifest);
}

function listPermissions(manifest) {
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(elementName => manifest[elementName] ?? [])
    .map(element => ({
      name: element['android:name'],
      isRemoved: element['tools:node'] === 'remove',
    }));
}

describe('Android permissions', () => {
  const removedNames = listPermissions(readAppManifest('release'))
    .filter(permission => permission.isRemoved)
    .map(permission => permission.name);
  let requestedNames;

  beforeAll(async () => {
    const manifests = [
      readAppManifest('main'),
      readAppManifest('release'),
      ...(await readLibraryManifests()),
    ];
    requestedNames = manifests
      .flatMap(listPermissions)
      .filter(permission => !permission.isRemoved)
      .map(permission => permission.name);
  });

  test('leaves VIBRATE as the only permission of a release build', () => {
    const remainingNames = requestedNames.filter(
      name => !removedNames.includes(name),
    );

    expect([...new Set(remainingNames)]).toEqual([
      'android.permission.VIBRATE',
    ]);
  });

  test('removes only permissions that a library requests', () => {
    expect(requestedNames).toEqual(expect.arrayContaining(removedNames));
  });
});

describe('Android backup', () => {
  const { application } = readAppManifest('main');

  test('is disabled before Android 12', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    transferType => {
      const resourcePath = application['android:dataExtractionRules'].replace(
        '@',
        '',
      );
      const rules = readAndroidResource(resourcePath)['data-extraction-rules'];

      expect(rules[transferType]).toEqual({
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
          domain => ({ domain, path: '.' }),
        ),
      });
    },
  );
});

describe('iOS', () => {
  let infoPlist;

  beforeAll(() => {
    infoPlist = readInfoPlist();
  });

  test('excludes from backup the directory that the files adapter uses', () => {
    const [, directoryName] = readText('ios/Nabra/AppDelegate.swift').match(
      /documentsDirectory\.appendingPathComponent\("(\w+)".*isExcludedFromBackup = true/s,
    );

    expect(readText('src/native/files.js')).toContain(
      `ROOT_DIRECTORY_NAME = '${directoryName}'`,
    );
  });

  test("keeps AsyncStorage's default exclusion from backup", () => {
    expect(infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });

  test('has Arabic purpose strings only for the APIs that linked libraries reference', () => {
    const purposeStrings = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const arabicText = expect.stringMatching(/^\p{Script=Arabic}/u);

    expect(Object.fromEntries(purposeStrings)).toEqual({
      NSCameraUsageDescription: arabicText,
      NSPhotoLibraryUsageDescription: arabicText,
    });
  });

  test('ships a privacy manifest that declares no tracking and no collected data', () => {
    const manifestPath = listBuildPhaseFiles('Resources').find(filePath =>
      filePath.endsWith('PrivacyInfo.xcprivacy'),
    );

    expect(readPlist(manifestPath)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

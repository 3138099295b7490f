import { XMLParser, XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';

import { name as componentName } from '../../app.json';
import {
  autolinkingConfig,
  BUNDLE_ID,
  extractValues,
  findMissingPaths,
  listFiles,
  nativeLibraries,
  readText,
} from './project';

const SOURCE_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/java/app/yearpost`;

interface Manifest {
  'uses-permission'?: { 'android:name': string; 'tools:node'?: string }[];
  application?: Record<string, unknown>;
}

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => tagName === 'uses-permission',
});

function readManifest(filePath: string): Manifest {
  return (manifestParser.parse(readText(filePath)) as { manifest: Manifest }).manifest;
}

/** Merges the manifests of the app and the npm libraries. Maven dependencies are not included. */
function listMergedPermissions(appManifest: Manifest): string[] {
  const libraryManifests = nativeLibraries
    .flatMap(({ root }) => listFiles(`${root}/android`, /^src.main.AndroidManifest\w*\.xml$/))
    .map(readManifest);
  const elements = [appManifest, ...libraryManifests].flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(elements.map((element) => element['android:name']));
  for (const element of appManifest['uses-permission'] ?? []) {
    if (element['tools:node'] === 'remove') {
      names.delete(element['android:name']);
    }
  }
  return [...names].sort();
}

/** Returns `<type>/<name>` for every resource file, and for every entry of a values file. */
function listDefinedResources(): string[] {
  return listFiles(`${SOURCE_DIRECTORY}/res`, /\.(png|xml)$/).flatMap((filePath) => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') {
      return [`${type}/${path.parse(filePath).name}`];
    }
    const entries = readText(filePath).matchAll(/<(color|string|style) name="(\w+)"/g);
    return [...entries].map(([, entryType, name]) => `${entryType}/${name}`);
  });
}

describe('Android project', () => {
  const manifest = readManifest(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
  const appGradle = readText('android/app/build.gradle');
  const xmlPaths = listFiles('android/app/src', /\.xml$/);

  for (const gradlePath of ['android/settings.gradle', 'android/app/build.gradle']) {
    test(`every path in ${gradlePath} exists`, () => {
      const paths = extractValues(
        readText(gradlePath),
        /\b(?:files?|includeBuild)\((".*?")\)/g,
      ).flatMap((argumentList) => extractValues(argumentList, /"(.*?)"/g));

      assert.deepEqual(findMissingPaths(path.dirname(gradlePath), paths), []);
    });
  }

  test('every XML file is well-formed', () => {
    const invalidPaths = xmlPaths.filter(
      (filePath) => XMLValidator.validate(readText(filePath)) !== true,
    );

    assert.deepEqual(invalidPaths, []);
  });

  test('every referenced resource is defined', () => {
    const definedResources = listDefinedResources();
    // AppCompat defines the resources whose names start with abc_.
    const references = extractValues(xmlPaths.map(readText).join('\n'), /@(\w+\/(?!abc_)\w+)/g);

    const undefinedResources = references.filter((name) => !definedResources.includes(name));

    assert.deepEqual(undefinedResources, []);
  });

  test(`the application id is ${BUNDLE_ID}`, () => {
    assert.equal(autolinkingConfig.project.android.applicationId, BUNDLE_ID);
  });

  test('the activity renders the component that app.json names', () => {
    const source = readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`);

    assert.deepEqual(extractValues(source, /getMainComponentName.*"(\w+)"/g), [componentName]);
  });

  test('only the needed permissions remain after merging', () => {
    assert.deepEqual(listMergedPermissions(manifest), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_CONTACTS',
      'android.permission.RECORD_AUDIO',
    ]);
  });

  test('backups are disabled', () => {
    assert.equal(manifest.application?.['android:allowBackup'], 'false');
  });

  test('a debug build loads the dev entry point', () => {
    const source = readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`);

    assert.match(source, /jsMainModulePath = "dev\/index"/);
  });

  test('a release build embeds index.js', () => {
    assert.match(appGradle, /entryFile = file\("\.\.\/\.\.\/index\.js"\)/);
  });

  test('each build type reads its own settings file', () => {
    assert.match(appGradle, /envConfigFiles = \[debug: "dev\/debug\.env", release: "\.env"\]/);
  });

  test('the build type alone decides whether cleartext traffic is allowed', () => {
    assert.equal(manifest.application?.['android:usesCleartextTraffic'], '${usesCleartextTraffic}');
    assert.equal(manifest.application?.['android:networkSecurityConfig'], undefined);
  });

  test('a release build is signed with the upload key', () => {
    const actual = extractValues(appGradle, /release \{[^}]*signingConfig (\S+)/g);

    assert.deepEqual(actual, ['signingConfigs.release']);
  });

  test('a release build first checks its settings', () => {
    assert.match(appGradle, /"preReleaseBuild".*dependsOn\(checkReleaseSettings\)/);
  });
});

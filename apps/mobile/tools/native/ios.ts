import { PBXFileReference, PBXShellScriptBuildPhase, XcodeProject } from '@bacons/xcode';
import { fonts } from '@yearpost/theme';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import plist, { type PlistObject } from 'plist';

import { name as componentName } from '../../app.json';
import {
  APP_DIRECTORY,
  BUNDLE_ID,
  extractValues,
  findMissingPaths,
  listFiles,
  readText,
} from './project';

const ASSET_CATALOG = 'ios/Yearpost/Images.xcassets';
const THEME_FONT_FILES = Object.values(fonts).map((family) => `${family}.ttf`);
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readPlist(name: string): PlistObject {
  return plist.parse(readText(`ios/Yearpost/${name}`)) as PlistObject;
}

describe('iOS project', () => {
  const project = XcodeProject.open(`${APP_DIRECTORY}/ios/Yearpost.xcodeproj/project.pbxproj`);
  const target = project.rootObject.getMainAppTarget('ios');
  assert.ok(target, 'project.pbxproj has no iOS application target');
  const configurations = target.props.buildConfigurationList.props.buildConfigurations;
  const scriptInputs = target.props.buildPhases
    .filter((phase) => PBXShellScriptBuildPhase.is(phase))
    .flatMap((phase) => phase.props.inputPaths ?? []);
  const resourceNames = target
    .getResourcesBuildPhase()
    .props.files.map(({ props }) => path.basename(props.fileRef?.props.path ?? ''));
  const infoPlist = readPlist('Info.plist');
  const podfile = readText('ios/Podfile');
  const appDelegate = readText('ios/Yearpost/AppDelegate.swift');

  /** Returns the target's value of the build setting `key`, by configuration name. */
  function getBuildSetting(key: string): Record<string, unknown> {
    return Object.fromEntries(
      configurations.map(({ props }) => [props.name, Reflect.get(props.buildSettings, key)]),
    );
  }

  test('every file that the project references exists', () => {
    // `pod install` and the build create the references that these filters omit.
    const paths = [...project.values()]
      .filter((object) => PBXFileReference.is(object))
      .filter((reference) => reference.props.sourceTree === '<group>')
      .map((reference) => reference.getFullPath())
      .filter((filePath) => !filePath.startsWith('Pods/'));

    assert.deepEqual(findMissingPaths('ios', paths), []);
  });

  test('every script of a build phase exists', () => {
    const paths = extractValues(scriptInputs.join('\n'), /^\$\(SRCROOT\)\/(.*\.sh)$/gm);

    assert.deepEqual(findMissingPaths('ios', paths), []);
  });

  test('every script that the Podfile requires resolves', () => {
    for (const script of extractValues(podfile, /^require_node_script\('(.*)'\)/gm)) {
      assert.doesNotThrow(() => require.resolve(script, { paths: [`${APP_DIRECTORY}/ios`] }));
    }
  });

  test('every image in the asset catalog exists', () => {
    const paths = listFiles(ASSET_CATALOG, /Contents\.json$/).flatMap((contentsPath) => {
      const { images = [] } = JSON.parse(readText(contentsPath)) as {
        images?: { filename: string }[];
      };
      return images.map(({ filename }) => path.join(contentsPath, '..', filename));
    });

    assert.deepEqual(findMissingPaths(ASSET_CATALOG, paths), []);
  });

  test("the launch screen's assets exist", () => {
    const { UIColorName, UIImageName } = infoPlist.UILaunchScreen as Record<string, string>;
    const paths = [`${UIColorName}.colorset`, `${UIImageName}.imageset`];

    assert.deepEqual(findMissingPaths(ASSET_CATALOG, paths), []);
  });

  test('the icon has no alpha channel', () => {
    const icon = readFileSync(`${APP_DIRECTORY}/${ASSET_CATALOG}/AppIcon.appiconset/icon.png`);

    assert.equal(icon[PNG_COLOR_TYPE_OFFSET], PNG_COLOR_TYPE_RGB);
  });

  test(`the bundle id is ${BUNDLE_ID}`, () => {
    const actual = getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER');

    assert.deepEqual(actual, { Debug: BUNDLE_ID, Release: BUNDLE_ID });
  });

  test('the app delegate renders the component that app.json names', () => {
    assert.deepEqual(extractValues(appDelegate, /withModuleName: "(\w+)"/g), [componentName]);
  });

  test("the theme's fonts and the privacy manifest are copied into the app", () => {
    const missingNames = [...THEME_FONT_FILES, 'PrivacyInfo.xcprivacy'].filter(
      (name) => !resourceNames.includes(name),
    );

    assert.deepEqual(missingNames, []);
  });

  test("the theme's fonts and the icon font are registered", () => {
    const actual = new Set(infoPlist.UIAppFonts as string[]);

    assert.deepEqual(actual, new Set([...THEME_FONT_FILES, 'Ionicons.ttf']));
  });

  test('exactly the needed permissions have a usage text', () => {
    const actual = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && infoPlist[key] !== '',
    );

    assert.deepEqual(actual, [
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('the privacy manifest declares no tracking', () => {
    const manifest = readPlist('PrivacyInfo.xcprivacy');
    const dataTypes = manifest.NSPrivacyCollectedDataTypes as PlistObject[];
    const trackingFlags = dataTypes.map((type) => type.NSPrivacyCollectedDataTypeTracking);

    assert.deepEqual(new Set([manifest.NSPrivacyTracking, ...trackingFlags]), new Set([false]));
  });

  test('a debug build requests the dev entry point from Metro', () => {
    assert.match(appDelegate, /#if DEBUG\n.*forBundleRoot: "dev\/index"/);
  });

  test('each configuration embeds its own entry point', () => {
    assert.deepEqual(getBuildSetting('ENTRY_FILE'), { Debug: 'dev/index.js', Release: 'index.js' });
  });

  test('each configuration reads its own settings file', () => {
    assert.match(podfile, /\{ 'Debug' => 'dev\/debug\.env', 'Release' => '\.env' \}/);
  });

  test('App Transport Security has no exception', () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  });

  test('a build phase checks API_URL', () => {
    assert.ok(scriptInputs.includes('$(SRCROOT)/scripts/check-api-url.sh'));
  });
});

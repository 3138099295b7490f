import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';

import { dependencies } from '../../package.json';
import {
  APP_DIRECTORY,
  findMissingPaths,
  nativeLibraries,
  readText,
  runNodeScript,
} from './project';

const ROOT_MODULES_DIRECTORY = path.join(APP_DIRECTORY, '../../node_modules');

interface LibraryManifest {
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

function hasPodspec(packageName: string): boolean {
  const packageDirectory = [path.join(APP_DIRECTORY, 'node_modules'), ROOT_MODULES_DIRECTORY]
    .map((modulesDirectory) => path.join(modulesDirectory, packageName))
    .find(existsSync);
  assert.ok(packageDirectory, `package ${packageName} is not installed`);
  return readdirSync(packageDirectory).some((name) => name.endsWith('.podspec'));
}

/** Omits the libraries that publish their generated code, which codegen skips. */
function listSpecNames(): string[] {
  return nativeLibraries.flatMap(({ root }) => {
    const { codegenConfig } = JSON.parse(readText(`${root}/package.json`)) as LibraryManifest;
    return codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
}

describe('autolinking', () => {
  for (const platform of ['android', 'ios'] as const) {
    test(`links every native dependency on ${platform}`, () => {
      const expected = Object.keys(dependencies).filter(
        (name) => name !== 'react-native' && hasPodspec(name),
      );

      const actual = nativeLibraries
        .filter(({ platforms }) => platforms[platform])
        .map(({ name }) => name);

      assert.deepEqual(actual.sort(), expected.sort());
    });
  }

  test('finds every native library in the root node_modules', () => {
    const nestedLibraries = nativeLibraries.filter(
      ({ name, root }) => root !== path.join(ROOT_MODULES_DIRECTORY, name),
    );

    assert.deepEqual(nestedLibraries, []);
  });
});

describe('codegen', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'yearpost-codegen-'));
  after(() => rmSync(outputDirectory, { recursive: true }));

  function runCodegen(platform: 'android' | 'ios'): void {
    runNodeScript(
      'react-native/scripts/generate-codegen-artifacts.js',
      `--path=${APP_DIRECTORY}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    );
  }

  test('generates the spec of every library on android', () => {
    runCodegen('android');

    const jniDirectory = `${outputDirectory}/android/app/build/generated/source/codegen/jni`;
    const headers = listSpecNames().map((name) => `${name}.h`);
    assert.deepEqual(findMissingPaths(jniDirectory, headers), []);
  });

  test('generates the spec of every library on ios', () => {
    runCodegen('ios');

    const specDirectory = `${outputDirectory}/build/generated/ios/ReactCodegen`;
    const missingNames = listSpecNames().filter(
      (name) =>
        !existsSync(`${specDirectory}/${name}`) &&
        !existsSync(`${specDirectory}/react/renderer/components/${name}`),
    );
    assert.deepEqual(missingNames, []);
  });
});

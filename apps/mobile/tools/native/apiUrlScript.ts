import assert from 'node:assert/strict';
import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';

import { APP_DIRECTORY, readText } from './project';

/** Runs the build phase in a temporary project. With no `envText`, the project has no .env. */
function runBuildPhase(configuration: string, envText?: string): SpawnSyncReturns<string> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'yearpost-env-'));
  try {
    mkdirSync(`${projectDirectory}/ios`);
    if (envText !== undefined) {
      writeFileSync(`${projectDirectory}/.env`, envText);
    }
    return spawnSync('sh', [`${APP_DIRECTORY}/ios/scripts/check-api-url.sh`], {
      env: { ...process.env, CONFIGURATION: configuration, SRCROOT: `${projectDirectory}/ios` },
      encoding: 'utf8',
    });
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

describe('iOS build phase check-api-url.sh', () => {
  const validFiles = {
    'an https URL': 'API_URL=https://api.test\n',
    'a quoted https URL': 'export API_URL = "https://api.test"',
  };
  const invalidFiles = {
    'no .env': undefined,
    'an unedited .env.example': readText('.env.example'),
    "the debug build's settings": readText('dev/debug.env'),
    'no host': 'API_URL=https://\n',
    'an http URL that overrides an https URL': 'API_URL=https://api.test\nAPI_URL=http://api.test',
  };

  for (const [description, envText] of Object.entries(validFiles)) {
    test(`accepts a release build with ${description}`, () => {
      assert.equal(runBuildPhase('Release', envText).status, 0);
    });
  }

  for (const [description, envText] of Object.entries(invalidFiles)) {
    test(`fails a release build with ${description}`, () => {
      const { status, stderr } = runBuildPhase('Release', envText);

      assert.equal(status, 1);
      assert.match(stderr, /^error: API_URL/);
    });
  }

  test('accepts a debug build with no .env', () => {
    assert.equal(runBuildPhase('Debug').status, 0);
  });
});

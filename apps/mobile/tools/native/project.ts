import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../..');
export const BUNDLE_ID = 'app.yearpost';

/** The fields of `react-native config` that the checks read. */
interface AutolinkingConfig {
  project: { android: { applicationId: string } };
  dependencies: Record<string, NativeLibrary>;
}

interface NativeLibrary {
  name: string;
  root: string;
  platforms: { android: { sourceDir: string } | null; ios: { podspecPath: string } | null };
}

/** Reads `filePath`, which is absolute or relative to apps/mobile. */
export function readText(filePath: string): string {
  return readFileSync(path.resolve(APP_DIRECTORY, filePath), 'utf8');
}

/** Returns the absolute path of every file under `directory` whose path matches `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  const absoluteDirectory = path.resolve(APP_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => path.join(absoluteDirectory, relativePath));
}

/** Returns the `paths` that do not exist. Each is absolute or relative to `directory`. */
export function findMissingPaths(directory: string, paths: string[]): string[] {
  return paths.filter((entry) => !existsSync(path.resolve(APP_DIRECTORY, directory, entry)));
}

/** Returns the first group of each match. No match is an error, so no check passes vacuously. */
export function extractValues(text: string, pattern: RegExp): string[] {
  const values = [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
  if (values.length === 0) {
    throw new Error(`pattern ${pattern} has no match`);
  }
  return values;
}

/** Runs the Node script `moduleId` in apps/mobile and returns its standard output. */
export function runNodeScript(moduleId: string, ...args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(moduleId), ...args], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

export const autolinkingConfig = JSON.parse(
  runNodeScript('react-native/cli.js', 'config'),
) as AutolinkingConfig;

export const nativeLibraries = Object.values(autolinkingConfig.dependencies);

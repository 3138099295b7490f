/**
 * Builds the release binary and both release bundles, compiles the bundles with hermesc, and fails
 * if any of them contains code from a dev/ directory. The results stay in build/release.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release');
const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(directory: string, command: string, ...args: string[]): string {
  return execFileSync(command, args, {
    cwd: path.join(ROOT_DIRECTORY, directory),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function requireNoDevSource(artifact: string, sources: string[]): void {
  const devSources = sources.filter(
    (source) => !source.includes('node_modules') && source.split(/[\\/]/).includes('dev'),
  );
  if (devSources.length > 0) {
    throw new Error(`${artifact} contains dev code: ${devSources.join(', ')}`);
  }
}

function checkBinary(): void {
  runCommand(
    'server',
    'go',
    'build',
    '-o',
    path.join(OUTPUT_DIRECTORY, 'yearpost'),
    './cmd/yearpost',
  );
  const packages = runCommand('server', 'go', 'list', '-deps', './cmd/yearpost').split('\n');
  requireNoDevSource(
    'the release binary',
    packages.filter((name) => name.startsWith('yearpost.app/')),
  );
  console.log('server: no dev code');
}

function checkBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(
    'apps/mobile',
    process.execPath,
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  requireNoDevSource(
    `the ${platform} bundle`,
    sources.map((source) => path.relative(ROOT_DIRECTORY, source)),
  );

  // These are the flags of a Gradle or Xcode release build.
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_PLATFORM[process.platform]}`;
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath];
  runCommand('.', path.join(ROOT_DIRECTORY, hermesc), ...flags, bundlePath);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: no dev code, ${megabytes} MB of bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBinary();
checkBundle('android');
checkBundle('ios');

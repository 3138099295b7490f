/** Checks of a cleaned file that share no code with the filters. Each returns its findings. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const LOCATION_TAG = /gps|location|latitude|longitude|altitude|city|country|province|:state$/i;
const METADATA_GROUP = /^(XMP|IPTC|Photoshop|MPF|MPImage|IFD1|ExifIFD|Keys|UserData|ItemList)/;
/** A codec property, unrelated to geography. */
const HARMLESS_TAG = /ChromaSample/;
const APPEARANCE_TAG = /:(Orientation|Rotation|ProfileDescription|\w+MatrixColumn|ColorTransform)$/;

/** Each is long enough not to occur by chance in compressed data. */
const BYTE_PATTERNS: Record<string, RegExp> = {
  'ISO 6709 coordinates': /[+-]\d{2}\.\d{3,}[+-]\d{3}\.\d{3,}/,
  'an Apple location key': /quicktime\.location/,
  'a location box': /\0\0\0[^](\xa9xyz|loci)/,
  XMP: /ns\.adobe\.com|<x:xmpmeta/,
  IPTC: /Photoshop 3\.0/,
};

function runTool(command: string, ...parameters: string[]): string {
  return execFileSync(command, parameters, { encoding: 'utf8', maxBuffer: 2 ** 28 });
}

function readTags(path: string): [string, unknown][] {
  const json = runTool(
    'exiftool',
    '-json',
    '-all',
    '-a',
    '-u',
    '-ee3',
    '-G1',
    '-n',
    '-q',
    '-q',
    path,
  );
  const [tags = {}] = JSON.parse(json) as Record<string, unknown>[];
  return Object.entries(tags);
}

export function findLocationTags(path: string): string[] {
  return readTags(path)
    .map(([name]) => name)
    .filter((name) => LOCATION_TAG.test(name) || METADATA_GROUP.test(name))
    .filter((name) => !HARMLESS_TAG.test(name))
    .map((name) => `exiftool reports ${name}`);
}

export function findLocationBytes(path: string): string[] {
  const content = readFileSync(path, 'latin1');
  return Object.entries(BYTE_PATTERNS)
    .filter(([, pattern]) => pattern.test(content))
    .map(([description]) => `the bytes contain ${description}`);
}

export function findAppearanceChanges(inputPath: string, outputPath: string): string[] {
  const readAppearance = (path: string): string =>
    readTags(path)
      .filter(
        ([name]) => APPEARANCE_TAG.test(name) && /^(IFD0|ICC_Profile|Adobe|Composite):/.test(name),
      )
      .filter(([name, value]) => !(name === 'IFD0:Orientation' && Number(value) <= 1))
      .sort()
      .join('; ');
  const expected = readAppearance(inputPath);
  const actual = readAppearance(outputPath);
  return actual === expected ? [] : [`the appearance changed from "${expected}" to "${actual}"`];
}

/** Compares the audio and video packets of a movie, or the decoded pixels of a photo. */
export function findContentChanges(inputPath: string, outputPath: string): string[] {
  const isPhoto = /\.jpe?g$/i.test(inputPath);
  const selection = isPhoto ? '-frames:v 1' : '-map 0:V? -map 0:a? -c copy';
  const readHashes = (path: string): string =>
    runTool('ffmpeg', '-v', 'fatal', '-i', path, ...selection.split(' '), '-f', 'framehash', '-');
  return readHashes(inputPath) === readHashes(outputPath)
    ? []
    : [`ffmpeg reports different ${isPhoto ? 'pixels' : 'packets'}`];
}

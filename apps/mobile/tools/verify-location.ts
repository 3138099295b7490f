/** Judges the output of check-location.ts with exiftool, ffmpeg and a scan of the raw bytes. */
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { isSupportedName } from './location/cleanFile';
import { listFileNames, parseDirectories, runCommand } from './location/commandLine';
import {
  findAppearanceChanges,
  findContentChanges,
  findLocationBytes,
  findLocationTags,
} from './location/judges';

function judgeFile(inputPath: string, outputPath: string): string[] {
  if (!existsSync(outputPath)) {
    return ['the output is missing'];
  }
  return [
    ...findLocationTags(outputPath),
    ...findLocationBytes(outputPath),
    ...findAppearanceChanges(inputPath, outputPath),
    ...findContentChanges(inputPath, outputPath),
  ];
}

runCommand(async () => {
  const { inputDirectory, outputDirectory } = parseDirectories('verify-location.ts');
  const names = listFileNames(inputDirectory).filter(isSupportedName);
  if (names.length === 0) {
    throw new Error(`input_directory ${inputDirectory} has no JPEG, MP4 or MOV file`);
  }
  let failureCount = 0;
  for (const name of names) {
    const findings = judgeFile(join(inputDirectory, name), join(outputDirectory, name));
    console.log(`${findings.length === 0 ? 'passed' : 'FAILED'}  ${name}`);
    findings.forEach((finding) => console.log(`        ${finding}`));
    failureCount += findings.length === 0 ? 0 : 1;
  }
  console.log(`${names.length - failureCount} of ${names.length} files passed`);
  return failureCount === 0;
});

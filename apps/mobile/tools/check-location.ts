/** Passes each JPEG, MP4 and MOV file of a directory through the app's location filters. */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { cleanFile } from './location/cleanFile';
import { listFileNames, parseDirectories, runCommand } from './location/commandLine';

runCommand(async () => {
  const { inputDirectory, outputDirectory } = parseDirectories('npm run check:location --');
  await mkdir(outputDirectory, { recursive: true });
  const counts = { cleaned: 0, refused: 0, skipped: 0 };
  for (const name of listFileNames(inputDirectory)) {
    const report = await cleanFile(join(inputDirectory, name), join(outputDirectory, name));
    counts[report.status] += 1;
    console.log(`${report.status}  ${name}  (${report.detail})`);
  }
  console.log(`${counts.cleaned} cleaned, ${counts.refused} refused, ${counts.skipped} skipped`);
  return counts.refused === 0;
});

import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEV_SERVER_BINARY, ROOT_DIRECTORY } from './paths';

/** Builds the dev server and the preview, and serves the preview until the run ends. */
export default async function setUpRun() {
  const { build, preview } = await import('vite');
  const configFile = path.join(ROOT_DIRECTORY, 'apps/mobile/dev/preview/vite.config.mts');
  await Promise.all([
    promisify(execFile)('go', ['build', '-o', DEV_SERVER_BINARY, './dev'], {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
    }),
    build({ configFile, logLevel: 'error' }),
  ]);

  const previewServer = await preview({ configFile, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0];
  return () => previewServer.close();
}

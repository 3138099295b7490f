/** Starts the dev server, Metro and the browser preview, and stops all three together. */
import concurrently from 'concurrently';

import { requireGo, requirePostgres } from './prerequisites';

const SERVER_URL = `http://localhost:${process.env.PORT || 8080}`;
const METRO_PORT = process.env.METRO_PORT || 8081;
const PREVIEW_PORT = process.env.PREVIEW_PORT || 5173;

async function startProcesses(): Promise<void> {
  requireGo();
  await requirePostgres();
  console.log(`
Yearpost is starting. The first build of the server takes about a minute. Ctrl-C stops everything.

  App in the browser    http://localhost:${PREVIEW_PORT}
  Logins and messages   ${SERVER_URL}/dev
  Metro for phones      http://localhost:${METRO_PORT}
`);
  const { result } = concurrently(
    [
      { name: 'server', command: 'go -C server run ./dev' },
      {
        name: 'metro',
        command: `npm run --silent start --workspace apps/mobile -- --port ${METRO_PORT} --no-interactive`,
      },
      {
        name: 'preview',
        command: `npm run --silent preview --workspace apps/mobile -- --port ${PREVIEW_PORT} --strictPort --clearScreen false`,
        env: { VITE_API_URL: SERVER_URL },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto', padPrefix: true },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

void startProcesses();

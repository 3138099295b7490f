import { Client } from 'pg';
import which from 'which';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/yearpost_dev';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns DATABASE_URL, or the local default, pointed at the database `name`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement on the server's maintenance database. */
export async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function requireGo(): void {
  if (!which.sync('go', { nothrow: true })) {
    exitWithAdvice('Install Go 1.26 or later from https://go.dev/dl and put it on PATH.');
  }
}

export async function requirePostgres(): Promise<void> {
  try {
    await runMaintenanceStatement('SELECT 1');
  } catch (error) {
    const { host, username } = new URL(getDatabaseUrl('postgres'));
    exitWithAdvice(
      `Start PostgreSQL at ${host} with the user "${username}", or set DATABASE_URL to your server (${String(error)}).`,
    );
  }
}

/** Returns the path of the browser that the browser tests drive. */
export function requireChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_NAMES;
  const path = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return path ?? exitWithAdvice('Install Chromium, or set CHROMIUM_PATH to its executable.');
}

function exitWithAdvice(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

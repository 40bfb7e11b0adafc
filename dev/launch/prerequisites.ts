import { existsSync } from 'node:fs';
import path from 'node:path';
import { DatabaseError } from 'pg';
import { DEVELOPMENT_DATABASE_URL, runMaintenanceQuery } from './database';

// The headless shell uses the least CPU time.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const INVALID_AUTHORIZATION_CODE = '28000';
const URL_EXAMPLE =
  'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/rankline_dev';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findOnPath(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(candidate => existsSync(candidate));
}

export function requireGo(): void {
  if (!findOnPath(['go'])) {
    exitWithMessage('Go is not on PATH. Install Go 1.26 from go.dev/dl.');
  }
}

/** Returns the path of the Chromium executable. */
export function requireChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findOnPath(CHROMIUM_NAMES) ??
    MACOS_CHROMIUM_PATHS.find(candidate => existsSync(candidate));
  if (!executablePath || !existsSync(executablePath)) {
    exitWithMessage(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

function describeConnectionError(error: Error): string {
  if (/password/i.test(error.message)) {
    return `The PostgreSQL password is missing or wrong. Set ${URL_EXAMPLE}`;
  }
  if (!(error instanceof DatabaseError)) {
    return `PostgreSQL is unreachable. Start it, or set ${URL_EXAMPLE}`;
  }
  if (error.code === INVALID_AUTHORIZATION_CODE) {
    return `PostgreSQL: ${error.message}. Run \`sudo -u postgres createuser --createdb "$USER"\`, or set ${URL_EXAMPLE}`;
  }
  return `PostgreSQL: ${error.message}. Check DATABASE_URL.`;
}

export async function requirePostgres(): Promise<void> {
  if (!URL.canParse(DEVELOPMENT_DATABASE_URL)) {
    exitWithMessage(
      `DATABASE_URL is not a URL. Percent-encode the password, and set ${URL_EXAMPLE}`,
    );
  }
  const { rows } = await runMaintenanceQuery(
    `SELECT rolname, rolcreatedb OR rolsuper AS can_create
     FROM pg_roles WHERE rolname = current_user`,
  ).catch(error => exitWithMessage(describeConnectionError(error)));
  const [role] = rows;
  if (!role.can_create) {
    exitWithMessage(
      `The PostgreSQL role may not create databases. As a superuser, run: ALTER ROLE "${role.rolname}" CREATEDB`,
    );
  }
}

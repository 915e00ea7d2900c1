#!/usr/bin/env node
import {backUp} from './backup/backUp';
import {restore} from './backup/restore';
import {HttpError} from './http/errors';
import {packagePath} from './paths';
import {startServer} from './server';
import {analysisFor} from './services';
import {readSettings} from './settings';

const USAGE = `rifq               Serves the Rifq API and browser app
rifq backup FILE   Writes the database to FILE
rifq restore FILE  Replaces the database with the one in FILE

Settings are environment variables, as in: PORT=8080 HOST=0.0.0.0 rifq
They are listed in ${packagePath('docs', 'server.md')}`;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const analysis = analysisFor(settings, console.log);
  const server = await startServer(settings, analysis, console.log);
  // The listeners stay, since npm passes on a Ctrl+C that the terminal has already sent.
  const stopRequested = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );

  console.log(`Rifq is ready at ${server.url}`);
  if (!settings.DATABASE_URL)
    console.log(`Data is kept in ${settings.DATA_DIR}`);
  if (!settings.SMTP_URL)
    console.log('SMTP_URL is not set, so sign-in codes are printed here.');
  analysis.start();

  await stopRequested;
  await server.close();
}

function commandFor([name, file, ...extra]: string[]) {
  if (name === undefined) return serve;
  const command = new Map([
    ['backup', backUp],
    ['restore', restore],
  ]).get(name);
  if (!command || !file || file.startsWith('-') || extra.length > 0)
    return undefined;
  return () => command(readSettings(process.env), file, console.log);
}

const words = process.argv.slice(2);
const command = commandFor(words);
if (!command) {
  console.log(USAGE);
  process.exit(words.some(word => ['--help', '-h'].includes(word)) ? 0 : 2);
}

try {
  await command();
  process.exit(0);
} catch (error) {
  // A phone is only told to try again. The operator needs the database's own words.
  const reason = error instanceof HttpError ? (error.cause ?? error) : error;
  console.error(`Rifq stopped: ${(reason as Error).message}`);
  process.exit(1);
}

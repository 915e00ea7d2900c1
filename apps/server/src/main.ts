#!/usr/bin/env node
import {packagePath} from './paths';
import {startServer} from './server';
import {analysisFor} from './services';
import {readSettings} from './settings';

const USAGE = `rifq serves the Rifq API and browser app. It takes no arguments.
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

const [argument] = process.argv.slice(2);
if (argument) {
  console.log(USAGE);
  process.exit(['--help', '-h'].includes(argument) ? 0 : 2);
}

try {
  await serve();
  process.exit(0);
} catch (error) {
  console.error(`Rifq stopped: ${(error as Error).message}`);
  process.exit(1);
}

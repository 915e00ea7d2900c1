#!/usr/bin/env node
import {startServer} from './server';
import {analysisFor} from './services';
import {readSettings} from './settings';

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

try {
  await serve();
  process.exit(0);
} catch (error) {
  console.error(`Rifq stopped: ${(error as Error).message}`);
  process.exit(1);
}

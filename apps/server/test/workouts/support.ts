import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import express from 'express';
import {BufferSource, Input, MP4} from 'mediabunny';
import {pino} from 'pino';
import {onTestFinished} from 'vitest';
import shipped from '../../content/workouts/catalogue.json';
import {workoutRoutes} from '../../src/catalogue/workouts';
import {replyWithError} from '../../src/http/replies';
import {clientOf} from '../client';

function newFolder() {
  // The dot makes it a hidden folder, as a data folder under a home often is.
  const folder = mkdtempSync(join(tmpdir(), '.rifq-workouts-'));
  onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** The path of an operator's copy of the catalogue, with `files` beside it. */
export function editedCatalogue(edit, files = {}) {
  const catalogue = structuredClone(shipped);
  edit(catalogue);
  const folder = newFolder();
  const all = {'workouts.json': JSON.stringify(catalogue), ...files};
  for (const [name, content] of Object.entries(all)) {
    writeFileSync(join(folder, name), content);
  }
  return join(folder, 'workouts.json');
}

export const filmFirst = film => catalogue =>
  Object.assign(catalogue.workouts[0], {routine: undefined, film});

export async function serveWorkouts(options = {}) {
  const cacheDir = options.cacheDir ?? newFolder();
  const server = express()
    .use(workoutRoutes({...options, cacheDir}))
    .use(replyWithError(pino({enabled: false})))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const {call} = clientOf(`http://127.0.0.1:${server.address().port}`, []);
  const get = (path, headers?) => call('GET', path, undefined, {headers});
  const {workouts} = (await get('/workouts')).body;
  const getFirstVideo = (headers?) => get(workouts[0].videoUrl, headers);
  return {cacheDir, workouts, get, getFirstVideo};
}

export const openVideo = bytes =>
  new Input({source: new BufferSource(bytes), formats: [MP4]});

export const secondsOf = reply => openVideo(reply.body).computeDuration();

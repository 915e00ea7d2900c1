import {join} from 'node:path';
import express, {Router} from 'express';

export function webBuild(folder: string): Router {
  return (
    Router()
      // Vite puts a hash of the content in each asset's name.
      .use(
        '/assets',
        express.static(join(folder, 'assets'), {immutable: true, maxAge: '1y'}),
      )
      .use(express.static(folder))
      .get('/app{/*screen}', (_request, response) =>
        response.sendFile('index.html', {root: folder}),
      )
  );
}

import {Router} from 'express';
import {HttpError} from '../../http/errors';
import {contentPath} from '../../paths';
import {loadLibrary, MEDIA_PATH} from './library';
import {JoinedVideos} from './joinedVideos';

interface WorkoutOptions {
  catalogueFile?: string;
  cacheDir: string;
}

export function workoutRoutes({
  catalogueFile = contentPath('workouts', 'catalogue.json'),
  cacheDir,
}: WorkoutOptions): Router {
  const {catalogue, media} = loadLibrary(
    catalogueFile,
    new JoinedVideos(cacheDir),
  );
  const router = Router();

  router.get('/workouts', (_request, response) => {
    response.json(catalogue);
  });

  router.get(`${MEDIA_PATH}/:name`, async (request, response) => {
    const locate = media.get(request.params.name);
    if (!locate)
      throw new HttpError(404, 'not_found', 'No such video or poster.');
    // Paths come from the catalogue, never the request, and may lie under a dot-folder.
    response.sendFile(await locate(), {dotfiles: 'allow', maxAge: '1h'});
  });

  return router;
}

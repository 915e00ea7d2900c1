import {join} from 'node:path';
import compression from 'compression';
import express, {type Express} from 'express';
import {accountRoutes} from './account/routes';
import {authRoutes} from './auth/routes';
import {productRoutes} from './catalogue/products';
import {workoutRoutes} from './catalogue/workouts';
import {foodRoutes} from './foods';
import {usdaShare} from './foods/usda/share';
import {noStore, securityHeaders} from './http/headers';
import {health} from './http/health';
import {routeOutboundCalls} from './http/outbound';
import {logReplies, notFound, replyWithError} from './http/replies';
import {webBuild} from './http/webBuild';
import {mealRoutes} from './meals/routes';
import type {Services} from './services';
import {isProduction} from './settings';
import {syncRoutes} from './sync/routes';

export async function createApp(services: Services): Promise<Express> {
  const {settings, db, gate, log} = services;
  routeOutboundCalls();
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);

  if (log.isLevelEnabled('debug')) app.use(logReplies(log));
  app.use(securityHeaders(isProduction(settings)));
  // A smaller reply fits in a connection's first flight of packets as it is.
  app.use(compression({threshold: '12kb'}));
  app.use(
    ['/sync', '/auth', '/account', '/meals', '/foods', '/health'],
    noStore,
  );

  // The busiest routes come first.
  app.use(syncRoutes(services));
  app.use('/foods', gate.membersOnly);
  app.use(
    foodRoutes({
      fdcApiKey: settings.FDC_API_KEY,
      fdcUrl: settings.FDC_URL,
      mayAskUsda: usdaShare(services),
      log,
    }),
  );
  app.use(authRoutes(services));
  app.use(accountRoutes(services));
  app.use(mealRoutes(services));
  app.use(
    workoutRoutes({
      catalogueFile: settings.WORKOUTS_FILE,
      cacheDir: join(settings.DATA_DIR, 'videos'),
    }),
  );
  app.use(await productRoutes(settings));
  app.get('/health', health(db, settings.DATA_DIR));
  app.use(webBuild(settings.WEB_DIR));

  app.use(notFound);
  app.use(replyWithError(log));
  return app;
}

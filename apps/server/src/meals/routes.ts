import {localeSchema, type User} from '@wellness/core';
import {Router, type Request} from 'express';
import {z} from 'zod';
import {HttpError} from '../http/errors';
import {parseInput, readImage} from '../http/input';
import {refuseIfSpent, spendOn, type Allowance} from '../limits/allowance';
import type {Services} from '../services';

const localeQuery = z.object({locale: localeSchema.optional()});

export function mealRoutes({db, gate, analysis, settings}: Services): Router {
  const router = Router();
  const analyses: Allowance = {
    code: 'too_many_analyses',
    most: settings.ANALYSES_PER_HOUR,
    of: 'analyses',
    per: 'hour',
  };

  async function consentingCaller(request: Request): Promise<User> {
    const user = await gate.caller(request);
    if (user.aiConsent) return user;
    throw new HttpError(
      403,
      'consent_required',
      'Photo analysis needs consent to the current disclosure.',
    );
  }

  router.get('/meals/disclosure', (request, response) => {
    const {locale = 'en'} = parseInput(localeQuery, request.query);
    response.json(analysis.disclosure(locale));
  });

  router.post('/meals/analyze', async (request, response) => {
    const departure = new AbortController();
    response.on('close', () => {
      if (!response.writableEnded) departure.abort();
    });

    const user = await consentingCaller(request);
    const {locale = user.locale} = parseInput(localeQuery, request.query);
    await refuseIfSpent(db.query, analyses, user.id);
    const image = await readImage(request);
    // An upload can be slow, and a revocation acts at once.
    await consentingCaller(request);
    try {
      const estimate = await spendOn(db.query, analyses, user.id, () =>
        analysis.analyse(image, locale, departure.signal),
      );
      response.json(estimate ?? {});
    } catch (error) {
      if (!departure.signal.aborted) throw error;
    }
  });

  return router;
}

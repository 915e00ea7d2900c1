import {LIMITS} from '@wellness/core';
import type {Request} from 'express';
import type {z} from 'zod';
import {MB} from '../disk';
import {BodyReader} from './BodyReader';
import {HttpError} from './errors';

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const {issues} = parsed.error;
  throw new HttpError(
    400,
    issues.some(({message}) => message === 'invalid_email')
      ? 'invalid_email'
      : 'invalid_request',
    issues
      .map(({path, message}) => `${path.join('.') || 'JSON body'}: ${message}`)
      .join('; '),
  );
}

const jsonBodies = new BodyReader({
  what: 'a JSON body',
  tooLargeCode: 'body_too_large',
  mostBytes: LIMITS.jsonBytes,
  bytesInFlight: 32 * MB,
});
const images = new BodyReader({
  what: 'an image',
  tooLargeCode: 'image_too_large',
  mostBytes: LIMITS.imageBytes,
  bytesInFlight: 96 * MB,
});

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes) || '{}');
  } catch {
    throw new HttpError(
      400,
      'invalid_request',
      'The request cannot be read as a JSON body.',
    );
  }
}

/** Routes read the body themselves, so that they can refuse a request before it is read. */
export async function readJson<T>(
  request: Request,
  schema: z.ZodType<T>,
): Promise<T> {
  return parseInput(
    schema,
    request.is('json') ? parseJson(await jsonBodies.read(request)) : undefined,
  );
}

export const readImage = (request: Request) => images.read(request);

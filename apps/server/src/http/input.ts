import {LIMITS} from '@wellness/core';
import express, {type Request, type RequestHandler} from 'express';
import type {z} from 'zod';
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

/** Routes read the body themselves, so that they can refuse a request before it is read. */
function bodyReader(
  createParser: (limit: number) => RequestHandler,
  limit: number,
  code: string,
  what: string,
) {
  const parser = createParser(limit);
  const tooLarge = () =>
    new HttpError(413, code, `The limit for ${what} is ${limit / 2 ** 20} MB.`);
  return (request: Request) =>
    new Promise<unknown>((resolve, reject) => {
      // The parser would wait for the whole upload before refusing it.
      if (Number(request.headers['content-length']) > limit)
        return reject(tooLarge());
      void parser(request, request.res!, (error?: unknown) => {
        if (!error) resolve(request.body);
        else if ((error as {status?: number}).status === 413)
          reject(tooLarge());
        else
          reject(
            new HttpError(
              400,
              'invalid_request',
              `The request cannot be read as ${what}.`,
            ),
          );
      });
    });
}

const readJsonBody = bodyReader(
  limit => express.json({limit}),
  LIMITS.jsonBytes,
  'body_too_large',
  'a JSON body',
);
const readRawBody = bodyReader(
  limit => express.raw({limit, type: () => true}),
  LIMITS.imageBytes,
  'image_too_large',
  'an image',
);

export async function readJson<T>(
  request: Request,
  schema: z.ZodType<T>,
): Promise<T> {
  return parseInput(schema, await readJsonBody(request));
}

export async function readImage(request: Request): Promise<Buffer> {
  return (
    ((await readRawBody(request)) as Buffer | undefined) ?? Buffer.alloc(0)
  );
}

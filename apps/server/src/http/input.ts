import {LIMITS} from '@wellness/core';
import express, {type Request, type RequestHandler} from 'express';
import type {z} from 'zod';
import {MB} from '../disk';
import {BodyBudget} from './BodyBudget';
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

interface BodyKind {
  what: string;
  tooLargeCode: string;
  limit: number;
  /** For all the bodies of this kind that the process holds at once. */
  bytesInFlight: number;
  createParser: (options: {limit: number; inflate: boolean}) => RequestHandler;
}

/** Routes read the body themselves, so that they can refuse a request before it is read. */
function bodyReader(kind: BodyKind) {
  const {what, tooLargeCode, limit} = kind;
  // A compressed body would hold far more than the bytes that are counted.
  const parser = kind.createParser({limit, inflate: false});
  const budget = new BodyBudget(kind.bytesInFlight, limit);
  const tooLarge = () =>
    new HttpError(
      413,
      tooLargeCode,
      `The limit for ${what} is ${limit / MB} MB.`,
    );
  const unreadable = (type?: string) =>
    new HttpError(
      400,
      'invalid_request',
      type === 'encoding.unsupported'
        ? 'Send the body without a Content-Encoding.'
        : `The request cannot be read as ${what}.`,
    );

  const parse = (request: Request) =>
    new Promise<unknown>((resolve, reject) => {
      void parser(request, request.res!, (error?: unknown) => {
        if (!error) return resolve(request.body);
        const {status, type} = error as {status?: number; type?: string};
        reject(status === 413 ? tooLarge() : unreadable(type));
      });
    });

  return async (request: Request) => {
    // The parser would wait for the whole upload before refusing it.
    if (Number(request.headers['content-length']) > limit) throw tooLarge();
    return budget.receive(request, () => parse(request));
  };
}

const readJsonBody = bodyReader({
  what: 'a JSON body',
  tooLargeCode: 'body_too_large',
  limit: LIMITS.jsonBytes,
  bytesInFlight: 32 * MB,
  createParser: express.json,
});
const readRawBody = bodyReader({
  what: 'an image',
  tooLargeCode: 'image_too_large',
  limit: LIMITS.imageBytes,
  bytesInFlight: 96 * MB,
  createParser: options => express.raw({...options, type: () => true}),
});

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

import {once} from 'node:events';
import express from 'express';
import sharp from 'sharp';

export const plainPhoto = (format = 'jpeg') =>
  sharp({create: {width: 64, height: 48, channels: 3, background: 'tan'}})
    .toFormat(format)
    .toBuffer();

/** An outside service on a free loopback port. Set `answer` to change how it behaves. */
export async function standIn(answer) {
  const server = express()
    .use((request, response) => service.answer(request, response))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  const service = {answer, url: `http://127.0.0.1:${server.address().port}`};
  return service;
}

export async function visionThatSeesNoFood() {
  const vision = await standIn((_request, response) =>
    response.json({choices: [{message: {content: '{"items": []}'}}]}),
  );
  const env = {
    VISION_URL: vision.url,
    VISION_MODEL: 'stand-in',
    VISION_RECIPIENT: 'A stand-in',
    VISION_RETENTION: 'Nothing is kept.',
  };
  return Object.assign(vision, {env});
}

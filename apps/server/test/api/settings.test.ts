import {expect, test} from 'vitest';
import {readSettings} from '../../src/settings';

test('with nothing set, the server is a trial on loopback', () => {
  const settings = readSettings({PORT: '', SMTP_URL: ' '});
  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    ANALYSES_PER_HOUR: 60,
    TRUSTED_PROXIES: 0,
  });
  expect([settings.TOKEN_SECRET, settings.SMTP_URL]).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([
  [{PORT: 'eighty'}, /PORT must be a whole number from 0 to 65535/],
  [{ANALYSES_PER_HOUR: '0'}, /ANALYSES_PER_HOUR must be/],
  [{SMTP_URL: 'mail.example.com:25'}, /SMTP_URL .* smtp:\/\/ or smtps:\/\//],
  [{TOKEN_SECRET: 'short'}, /TOKEN_SECRET must have at least 32/],
  [
    {NODE_ENV: 'production', PORT: '-1'},
    /PORT.*\n.*SMTP_URL is required.*\n.*TOKEN_SECRET is required/,
  ],
  [
    {VISION_URL: 'http://127.0.0.1/v1', VISION_MODEL: 'm'},
    /VISION_RECIPIENT is required.*\n.*VISION_RETENTION is required/,
  ],
])('%j is refused by name', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test.each([
  [{DATABASE_URL: 'mysql://me:hunter2@db'}, 'DATABASE_URL must be'],
  [{VISION_URL: 'https://me:hunter2@vision.example'}, 'in VISION_API_KEY'],
  [{FDC_URL: 'https://hunter2@usda.example'}, 'in FDC_API_KEY'],
  [{VISION_API_KEY: 'Bearer hunter2'}, 'VISION_API_KEY must be the key alone'],
  [{FDC_API_KEY: 'hunter2\nx'}, 'FDC_API_KEY must be the key alone'],
])('%j is refused without repeating the secret', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
  expect(() => readSettings(env)).not.toThrow('hunter2');
});

import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/tocsin',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Tocsin <tocsin@tocsin.test>',
  PUBLIC_URL: 'https://tocsin.test/',
  AUTH_SECRET: 'x'.repeat(32),
  MEDIA_DIRECTORY: 'media',
};

test('the port defaults to 3000', () => {
  expect(parseConfig(VALID_ENVIRONMENT).PORT).toBe(3000);
});

test('every missing or invalid variable is named', () => {
  expect(() =>
    parseConfig({ ...VALID_ENVIRONMENT, SMTP_URL: undefined, AUTH_SECRET: 'short' }),
  ).toThrow('SMTP_URL is missing\nAUTH_SECRET is invalid: expected at least 32 characters');
});

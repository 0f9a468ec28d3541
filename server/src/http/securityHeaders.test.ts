import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createSecurityHeaders } from './securityHeaders.ts';

async function getContentSecurityPolicy(sentryDsn?) {
  const app = express()
    .use(createSecurityHeaders('https://tocsin.test', sentryDsn))
    .get('/', (_request, response) => response.end());
  return (await supertest(app).get('/')).headers['content-security-policy'];
}

test('without a DSN, the browser may connect to no other host', async () => {
  expect(await getContentSecurityPolicy()).toContain("connect-src 'self' blob: data:;");
});

test('with a DSN, the browser may also connect to its origin', async () => {
  expect(await getContentSecurityPolicy('https://key@sentry.test/1')).toContain(
    "connect-src 'self' blob: data: https://sentry.test;",
  );
});

test.each([
  "default-src 'self'",
  "script-src 'self'",
  "script-src-attr 'none'",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'self'",
])('the policy has the directive %s', async directive => {
  expect((await getContentSecurityPolicy()).split(';')).toContain(directive);
});

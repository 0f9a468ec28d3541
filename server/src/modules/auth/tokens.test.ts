import { expect, test } from 'vitest';
import { ACCESS_TOKEN, REFRESH_TOKEN, verifyToken } from './tokens.ts';

const OPTIONS = { authSecret: 'secret-of-the-first-release-fixture', now: new Date('2027-03-01') };
const HEADER = 'eyJhbGciOiJIUzI1NiJ9';
const PAYLOAD =
  'eyJjbGFpbXMiOnsic2Vzc2lvbklkIjoiNmYxYzFiMWUtOGE1NS00YzBlLTlkNTMtMGQ2ZjNmNmQyYTEwIiwiZ2VuZXJhdGlvbiI6M30sImF1ZCI6InJlZnJlc2giLCJleHAiOjE4MDY1Mzc2MDB9';
const SIGNATURE = 'x4dfXW0CqY-0RCC4PYeQ7FnKk0IJB7EMiJ0hADlI_qY';
const RELEASED_TOKEN = [HEADER, PAYLOAD, SIGNATURE].join('.');

test('a refresh token that version 0.1.0 issued is still accepted', () => {
  expect(verifyToken(REFRESH_TOKEN, RELEASED_TOKEN, OPTIONS)).toEqual({
    sessionId: '6f1c1b1e-8a55-4c0e-9d53-0d6f3f6d2a10',
    generation: 3,
  });
});

test('a token is refused for another audience', () => {
  expect(() => verifyToken(ACCESS_TOKEN, RELEASED_TOKEN, OPTIONS)).toThrow('invalid');
});

test('a token without a signature is refused', () => {
  const header = Buffer.from('{"alg":"none"}').toString('base64url');

  expect(() => verifyToken(REFRESH_TOKEN, `${header}.${PAYLOAD}.`, OPTIONS)).toThrow('invalid');
});

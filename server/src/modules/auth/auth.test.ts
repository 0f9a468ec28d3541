import { describe, expect, test } from 'vitest';
import { createClient, createEmail } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { MINUTE_MS } from '../../time/duration.ts';

const server = setUpTestServer();

const postJson = (path, body) => server.createRequest().post(path).send(body);
const refreshTokens = refreshToken => postJson('/auth/refresh', { refreshToken });
const getAccount = accessToken =>
  server.createRequest().get('/me').auth(accessToken, { type: 'bearer' });

async function requestCode(email) {
  await postJson('/auth/code', { email }).expect(204);
  await server.runDueJobs();
  return server.mailer.messages.at(-1).text.match(/\d{6}/)[0];
}

async function signIn(options = {}, email = createEmail()) {
  return postJson('/auth/verify', { email, code: await requestCode(email), ...options });
}

describe('sign-in code', () => {
  test('signs in whatever the case of the address', async () => {
    const code = await requestCode(' Lea@Tocsin.test');
    const { body } = await postJson('/auth/verify', { email: 'LEA@tocsin.test', code });
    expect((await getAccount(body.accessToken)).body).toMatchObject({
      email: 'lea@tocsin.test',
      memberships: [],
    });
  });

  test('works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await postJson('/auth/verify', { email, code }).expect(200);
    expect((await postJson('/auth/verify', { email, code })).body.code).toBe('invalid_code');
  });

  test('expires after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await server.advanceClock(10 * MINUTE_MS);
    expect((await postJson('/auth/verify', { email, code })).status).toBe(401);
  });

  test('is refused after five incorrect attempts', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const incorrectCode = code === '000000' ? '000001' : '000000';
    for (let attempt = 0; attempt < 5; attempt += 1)
      await postJson('/auth/verify', { email, code: incorrectCode });
    expect((await postJson('/auth/verify', { email, code })).status).toBe(401);
  });

  test('is throttled from the sixth request for one address', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count += 1) await postJson('/auth/code', { email }).expect(204);
    expect((await postJson('/auth/code', { email })).body).toMatchObject({
      status: 429,
      code: 'rate_limited',
    });
  });
});

describe('refresh token', () => {
  test('stays valid when the response that rotated it was lost', async () => {
    const { refreshToken } = (await signIn()).body;
    await refreshTokens(refreshToken).expect(200);
    await server.advanceClock(30 * MINUTE_MS);
    expect((await refreshTokens(refreshToken)).status).toBe(200);
  });

  test('revokes the session when reused after its successor', async () => {
    const first = (await signIn()).body.refreshToken;
    const second = (await refreshTokens(first)).body.refreshToken;
    const third = (await refreshTokens(second)).body.refreshToken;
    await server.advanceClock(2 * MINUTE_MS);
    await refreshTokens(first).expect(401);
    expect((await refreshTokens(third)).status).toBe(401);
  });

  test('is not accepted as an access token', async () => {
    expect((await getAccount((await signIn()).body.refreshToken)).status).toBe(401);
  });

  test('reaches a browser only as an HttpOnly cookie', async () => {
    const response = await signIn({ useCookie: true });
    expect(response.body.refreshToken).toBeUndefined();
    expect(response.headers['set-cookie'][0]).toMatch(/HttpOnly; SameSite=Strict/);
  });
});

test('signing out invalidates the access token at once', async () => {
  const { accessToken, refreshToken } = (await signIn()).body;
  await postJson('/auth/sign-out', { refreshToken }).expect(204);
  expect((await getAccount(accessToken)).status).toBe(401);
});

test('an account can revoke its other device', async () => {
  const phone = await createClient(server);
  const tablet = await createClient(server, phone.email);
  const otherSession = (await phone.get('/sessions')).body.items.find(
    session => !session.isCurrent,
  );
  await phone.delete(`/sessions/${otherSession.id}`);
  expect((await tablet.get('/me')).status).toBe(401);
});

test("an account cannot revoke another account's session", async () => {
  const [owner, stranger] = [await createClient(server), await createClient(server)];
  const [session] = (await owner.get('/sessions')).body.items;
  expect((await stranger.delete(`/sessions/${session.id}`)).status).toBe(404);
});

import { randomUUID } from 'node:crypto';

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@tocsin.test`;
}

/** Signs in through the API, for test setup. Each method returns the body, or throws on a refusal. */
export async function createApiClient(server, email) {
  const headers = { 'Content-Type': 'application/json' };
  const createSender = method => async (path, body?) => {
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  const client = {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };

  await client.post('/auth/code', { email });
  const { accessToken } = await client.post('/auth/verify', {
    email,
    code: await server.mail.takeSignInCode(email),
  });
  headers['Authorization'] = `Bearer ${accessToken}`;
  return { ...client, accessToken };
}

function listDefinedEntries(fields) {
  return Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
}

function encodeBody({ operation, body, rawBody }) {
  if (rawBody || body === undefined) return rawBody;
  if (!operation.isMultipart) return new Blob([JSON.stringify(body)], { type: 'application/json' });
  const form = new FormData();
  for (const [name, value] of listDefinedEntries(body)) form.append(name, value);
  return form;
}

/** Sends `request` as `caller`, or without a token when `caller` is undefined. */
export async function sendRequest(server, request, caller) {
  const { operation, params, query } = request;
  const path = operation.path.replaceAll(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const search = new URLSearchParams(listDefinedEntries(query));
  const response = await fetch(`${server.url}/api${path}?${search}`, {
    method: operation.method,
    headers: caller?.headers,
    body: encodeBody(request),
  });
  const text = await response.text();
  const isProblem = response.headers.get('Content-Type')?.includes('problem+json');
  return { status: response.status, text, code: isProblem ? JSON.parse(text).code : undefined };
}

/** The first station's officer where the route allows one, and otherwise the administrator. */
export function getPermittedCaller({ callers }, { operation, callerName }) {
  return callers[callerName ?? (operation.roles.includes('officer') ? 'officer' : 'admin')];
}

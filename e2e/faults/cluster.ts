import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_DELAY_MS = 200;

/** Adds a second process to `server`, and spreads requests over both as a load balancer does. */
export async function startCluster(server) {
  const processes = [server.processes[0], await server.startProcess()];
  const failures = { retriedCount: 0, unexpectedErrors: [] };
  let requestCount = 0;

  function getNextUrl() {
    requestCount += 1;
    return processes[requestCount % processes.length].url;
  }

  /** Like the app's write queue, sends the request again until it gets a status under 500. */
  async function sendRequest(member, method, path, body?) {
    const headers = { Authorization: `Bearer ${member.api.accessToken}` };
    const json = body && new Blob([JSON.stringify(body)], { type: 'application/json' });
    const options = { method, headers, body: body instanceof FormData ? body : json };
    for (;;) {
      const reply = await fetch(`${getNextUrl()}/api${path}`, options)
        .then(async response => ({ status: response.status, text: await response.text() }))
        .catch(() => undefined);
      if (reply?.status < 500) return reply;
      if (reply?.status === 500) failures.unexpectedErrors.push(`${method} ${path}`);
      failures.retriedCount += 1;
      await sleep(RETRY_DELAY_MS);
    }
  }

  /** Returns the body of a request that must succeed. */
  async function callApi(member, method, path, body?) {
    const { status, text } = await sendRequest(member, method, path, body);
    if (status >= 300) throw new Error(`${method} ${path} returned ${status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** Kills a process and starts another, as a service manager does. */
  async function killProcess(index) {
    const [exitCode] = await processes[index].stop('SIGKILL');
    if (exitCode !== null) throw new Error(`Process ${index} had exited with code ${exitCode}`);
    processes[index] = await server.startProcess();
  }

  return { failures, getNextUrl, sendRequest, callApi, killProcess };
}

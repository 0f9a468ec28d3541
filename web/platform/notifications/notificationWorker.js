/* global self */

/** The session's tokens are in the page, so an open tab handles the press. */
async function forwardPress({ notification: { data }, action }) {
  const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!client) {
    await self.clients.openWindow(data.path);
    return;
  }
  client.postMessage({ type: 'notificationPress', press: { data, actionId: action || undefined } });
  if (!action) await client.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(forwardPress(event));
});

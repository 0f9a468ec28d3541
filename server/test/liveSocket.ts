import { WebSocket } from 'ws';

export function openLiveSocket(serverUrl, token) {
  return new WebSocket(`${serverUrl.replace('http', 'ws')}/api/live?token=${token}`);
}

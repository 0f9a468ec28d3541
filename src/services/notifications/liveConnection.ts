import ReconnectingWebSocket from 'partysocket/ws';
import { getPlatform } from '../../platform';
import { callApi } from '../apiClient';
import type { Schemas } from '../apiTypes';
import { getApiUrl } from '../httpClient';
import { invalidateTopics, queryClient } from '../queryClient';

/** One transaction announces several topics. Waiting this long refetches each query once. */
const INVALIDATION_DELAY_MS = 30;

async function createLiveUrl(): Promise<string> {
  const { token } = await callApi('post', '/live/token');
  return `${getApiUrl().replace(/^http/, 'ws')}/live?token=${token}`;
}

/** Keeps queries current until the returned function is called. */
export function openLiveConnection(): () => void {
  const socket = new ReconnectingWebSocket(createLiveUrl, [], {
    WebSocket: getPlatform().WebSocket,
  });
  const changedTopics = new Set<string>();

  function flushChangedTopics(): void {
    void invalidateTopics(new Set(changedTopics));
    changedTopics.clear();
  }

  socket.onopen = () => void queryClient.invalidateQueries({}, { cancelRefetch: false });
  socket.onmessage = ({ data }) => {
    const event = JSON.parse(String(data)) as Schemas['LiveEvent'];
    if (event.type === 'revoked') void queryClient.invalidateQueries({ queryKey: ['account'] });
    if (event.type !== 'changed') return;
    if (changedTopics.size === 0) setTimeout(flushChangedTopics, INVALIDATION_DELAY_MS);
    changedTopics.add(event.topic);
  };
  return () => socket.close();
}

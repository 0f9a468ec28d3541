import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { createConnectionRegistry } from './connectionRegistry.ts';

function createRegistryWithSocket() {
  const registry = createConnectionRegistry();
  const socket = Object.assign(new EventEmitter(), {
    ping: vi.fn(),
    send: vi.fn(),
    terminate: vi.fn(),
  });
  registry.addConnection(socket, ['member-1']);
  return { registry, socket };
}

test('a connection that ignores a heartbeat is terminated at the next one', () => {
  const { registry, socket } = createRegistryWithSocket();
  registry.sendHeartbeats();
  registry.sendHeartbeats();
  expect(socket.terminate).toHaveBeenCalledOnce();
});

test('a connection that answers a heartbeat gets the next one', () => {
  const { registry, socket } = createRegistryWithSocket();
  registry.sendHeartbeats();
  socket.emit('pong');
  registry.sendHeartbeats();
  expect(socket.send).toHaveBeenNthCalledWith(2, '{"type":"heartbeat"}');
});

test('a closed connection gets no more events', () => {
  const { registry, socket } = createRegistryWithSocket();
  socket.emit('close');
  registry.sendEvent('member-1', { type: 'changed', topic: 'alerts' });
  expect(socket.send).not.toHaveBeenCalled();
});

import { getPlatform } from '../../platform';
import type { LiveSocket } from '../../platform/notifications';
import { reportUnexpectedError } from '../crashReporting';

const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 seconds. */
const HEARTBEAT_DEADLINE_MS = 30_000;
const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_DEADLINE_MS;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface SocketHandlers {
  createUrl(): Promise<string>;
  onOpen(): void;
  onMessage(data: string): void;
}

interface ReconnectingSocket {
  reconnect(): void;
  /** Timers stop while a phone suspends the app, so the idle timeout cannot be relied on then. */
  reconnectIfIdle(): void;
  close(): void;
}

/** Exponential, with jitter so that a restarted server is not reached by every device at once. */
function getRetryDelay(failureCount: number): number {
  const ceiling = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}

export function openReconnectingSocket(handlers: SocketHandlers): ReconnectingSocket {
  let socket: LiveSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attemptId = 0;
  let failureCount = 0;
  let lastActivityTime = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function abortAttempt(): void {
    attemptId += 1;
    lastActivityTime = 0;
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
  }

  function scheduleRetry(): void {
    abortAttempt();
    setTimer(startAttempt, getRetryDelay(failureCount));
    failureCount += 1;
  }

  function recordActivity(): void {
    failureCount = 0;
    lastActivityTime = Date.now();
    setTimer(scheduleRetry, IDLE_TIMEOUT_MS);
  }

  function openSocket(url: string): void {
    const newSocket = getPlatform().openSocket(url);
    socket = newSocket;
    setTimer(scheduleRetry, CONNECT_TIMEOUT_MS);
    newSocket.addEventListener('open', () => {
      if (socket !== newSocket) return;
      recordActivity();
      handlers.onOpen();
    });
    newSocket.addEventListener('message', ({ data }) => {
      if (socket !== newSocket) return;
      recordActivity();
      handlers.onMessage(String(data));
    });
    newSocket.addEventListener('close', () => {
      if (socket === newSocket) scheduleRetry();
    });
  }

  async function startAttempt(): Promise<void> {
    abortAttempt();
    const ownAttemptId = attemptId;
    try {
      const url = await handlers.createUrl();
      if (attemptId === ownAttemptId) openSocket(url);
    } catch (error) {
      reportUnexpectedError(error);
      if (attemptId === ownAttemptId) scheduleRetry();
    }
  }

  void startAttempt();
  return {
    reconnect: startAttempt,
    reconnectIfIdle: () => {
      if (Date.now() - lastActivityTime > HEARTBEAT_DEADLINE_MS) void startAttempt();
    },
    close: abortAttempt,
  };
}

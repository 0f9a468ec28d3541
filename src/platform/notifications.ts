export interface NotificationServices {
  /** The constructor that the live connection uses. */
  WebSocket: new (url: string) => unknown;
}

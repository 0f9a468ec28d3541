import { useEffect } from 'react';
import { openLiveConnection } from '../services/notifications/liveConnection';

export function useNotifications(): void {
  useEffect(openLiveConnection, []);
}

import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type CalendarFeedStatus = Schemas['CalendarFeedStatus'];

export function getCalendarFeedStatus(): Promise<CalendarFeedStatus> {
  return callApi('get', '/calendar-feed');
}

export function createCalendarFeed(): Promise<{ url: string }> {
  return callApi('post', '/calendar-feed');
}

export function revokeCalendarFeed(): Promise<void> {
  return callApi('delete', '/calendar-feed');
}

import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type Activity = Schemas['Activity'];
export type ActivityDetail = Schemas['ActivityDetail'];
export type NewActivity = Schemas['NewActivity'];
export type ActivityUpdate = Schemas['ActivityChanges'] & { id: string };
export type ActivityQuery = QueryParameters<'get', '/activities'>;
export type ActivityType = Schemas['ActivityType'];
export type ActivityTypeInput = Schemas['NewActivityType'] & { id?: string };

export function listActivities(query: ActivityQuery): Promise<Page<Activity>> {
  return callApi('get', '/activities', { query });
}

export function getActivity(id: string): Promise<ActivityDetail> {
  return callApi('get', '/activities/{id}', { path: { id } });
}

export function createActivity(body: NewActivity): Promise<ActivityDetail> {
  return callApi('post', '/activities', { body });
}

export function updateActivity({ id, ...body }: ActivityUpdate): Promise<ActivityDetail> {
  return callApi('patch', '/activities/{id}', { path: { id }, body });
}

export function deleteActivity(id: string): Promise<void> {
  return callApi('delete', '/activities/{id}', { path: { id } });
}

export async function listActivityTypes(): Promise<ActivityType[]> {
  return (await callApi('get', '/activity-types')).items;
}

export function saveActivityType({ id, ...body }: ActivityTypeInput): Promise<ActivityType> {
  return id
    ? callApi('patch', '/activity-types/{id}', { path: { id }, body })
    : callApi('post', '/activity-types', { body });
}

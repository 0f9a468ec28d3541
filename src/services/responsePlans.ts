import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';
import { fetchAllPages } from './pagination';

export type ResponsePlan = Schemas['ResponsePlan'];
export type NewResponsePlan = Schemas['NewResponsePlan'];
export type ResponsePlanUpdate = Schemas['ResponsePlanChanges'] & { id: string };

export function listAllResponsePlans(archived?: 'true'): Promise<ResponsePlan[]> {
  return fetchAllPages(page => callApi('get', '/plans', { query: { ...page, archived } }));
}

export function getResponsePlan(id: string): Promise<ResponsePlan> {
  return callApi('get', '/plans/{id}', { path: { id } });
}

export function createResponsePlan(body: NewResponsePlan): Promise<ResponsePlan> {
  return callApi('post', '/plans', { body });
}

export function updateResponsePlan({ id, ...body }: ResponsePlanUpdate): Promise<ResponsePlan> {
  return callApi('patch', '/plans/{id}', { path: { id }, body });
}

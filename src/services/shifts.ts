import { callApi } from './apiClient';
import type { QueryParameters, Schemas } from './apiTypes';
import { fetchAllPages } from './pagination';

export type Shift = Schemas['Shift'];
export type ShiftSummary = Schemas['ShiftSummary'];
export type ShiftType = Schemas['ShiftType'];
export type Slot = Schemas['Slot'];
export type RequiredSkill = Schemas['RequiredSkill'];
export type UpcomingShifts = Schemas['UpcomingShifts'];
export type NewShift = Schemas['NewShift'];
export type NewOnCallBlock = Schemas['NewOnCallBlock'];
export type ShiftUpdate = Schemas['ShiftChanges'] & { id: string };
export type ShiftQuery = Omit<QueryParameters<'get', '/shifts'>, 'cursor' | 'limit'>;

export function listShifts(query: ShiftQuery): Promise<ShiftSummary[]> {
  return fetchAllPages(page => callApi('get', '/shifts', { query: { ...query, ...page } }));
}

export function getShift(id: string): Promise<Shift> {
  return callApi('get', '/shifts/{id}', { path: { id } });
}

export function getUpcomingShifts(memberId: string): Promise<UpcomingShifts> {
  return callApi('get', '/members/{id}/upcoming-shifts', { path: { id: memberId } });
}

export function createShift(body: NewShift): Promise<Shift> {
  return callApi('post', '/shifts', { body });
}

export function createOnCallBlock(body: NewOnCallBlock): Promise<Shift> {
  return callApi('post', '/on-call-blocks', { body });
}

export function updateShift({ id, ...body }: ShiftUpdate): Promise<Shift> {
  return callApi('patch', '/shifts/{id}', { path: { id }, body });
}

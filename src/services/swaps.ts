import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Duty = Schemas['Duty'];
export type Swap = Schemas['Swap'];
export type SwapAction = Schemas['SwapAction'];
export type SwapOptions = Schemas['SwapOptions'];
export type NewSwap = Schemas['NewSwap'];

export async function listPendingSwaps(stationId: string | undefined): Promise<Swap[]> {
  return (await callApi('get', '/swaps', { query: { stationId } })).items;
}

export function getSwap(id: string): Promise<Swap> {
  return callApi('get', '/swaps/{id}', { path: { id } });
}

export function getSwapOptions(assignmentId: string): Promise<SwapOptions> {
  return callApi('get', '/assignments/{id}/swap-options', { path: { id: assignmentId } });
}

export function proposeSwap(body: NewSwap): Promise<Swap> {
  return callApi('post', '/swaps', { body });
}

export function runSwapAction(id: string, action: SwapAction): Promise<Swap> {
  return callApi('post', `/swaps/{id}/${action}`, { path: { id } });
}

import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Rotation = Schemas['Rotation'];
export type RotationInput = Schemas['RotationInput'] & { id?: string };

export async function listRotations(): Promise<Rotation[]> {
  return (await callApi('get', '/rotations')).items;
}

export function getRotation(id: string): Promise<Rotation> {
  return callApi('get', '/rotations/{id}', { path: { id } });
}

export function saveRotation({ id, ...body }: RotationInput): Promise<Rotation> {
  return id
    ? callApi('put', '/rotations/{id}', { path: { id }, body })
    : callApi('post', '/rotations', { body });
}

export function deleteRotation(id: string): Promise<void> {
  return callApi('delete', '/rotations/{id}', { path: { id } });
}

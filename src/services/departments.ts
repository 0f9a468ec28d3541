import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';
import { reloadAccount } from './session';

export type Department = Schemas['Department'];
export type DepartmentChanges = Schemas['DepartmentChanges'];
export type TimeZone = Schemas['TimeZone'];
export type NewDepartment = Schemas['NewDepartment'];

/** Creates the department, then switches to it. */
export async function createDepartment(body: NewDepartment): Promise<Department> {
  const department = await callApi('post', '/departments', { body });
  await reloadAccount(department.id);
  return department;
}

export function updateDepartment(body: DepartmentChanges): Promise<Department> {
  return callApi('patch', '/departments/current', { body });
}

export function leaveDepartment(): Promise<void> {
  return callApi('delete', '/me/membership');
}

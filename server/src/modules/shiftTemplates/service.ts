import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import {
  deleteTemplateRow,
  insertTemplate,
  isTemplateInRotation,
  replaceTemplateSkills,
  selectTemplates,
  updateTemplateRow,
} from './queries.ts';
import type { NewShiftTemplate, ShiftTemplate, ShiftTemplateChanges } from './schemas.ts';

export function listShiftTemplates(
  { db }: DepartmentContext,
  filter: { stationId?: string },
): Promise<ShiftTemplate[]> {
  return selectTemplates(db, filter);
}

export async function getShiftTemplate(
  { db }: DepartmentContext,
  id: string,
): Promise<ShiftTemplate> {
  const [template] = await selectTemplates(db, { id });
  return requireFound(template, 'shift template', id);
}

export async function createShiftTemplate(
  context: MemberContext,
  { requiredSkills, durationHours, ...fields }: NewShiftTemplate,
): Promise<ShiftTemplate> {
  assertCanManageStation(context.actor, fields.stationId);
  const durationMinutes = Math.round(durationHours * 60);
  const { id } = await insertTemplate(context.db, { ...fields, durationMinutes });
  await replaceTemplateSkills(context.db, id, requiredSkills);
  return getShiftTemplate(context, id);
}

async function assertNotInRotation({ db }: DepartmentContext, id: string): Promise<void> {
  if (await isTemplateInRotation(db, id)) {
    throw new ApiError(409, 'template_in_use', `Shift template ${id} belongs to a rotation`);
  }
}

/** Shifts already created from the template do not change. */
export async function updateShiftTemplate(
  context: MemberContext,
  id: string,
  { requiredSkills, durationHours, ...fields }: ShiftTemplateChanges,
): Promise<ShiftTemplate> {
  const template = await getShiftTemplate(context, id);
  assertCanManageStation(context.actor, template.stationId);
  if (fields.stationId && fields.stationId !== template.stationId) {
    assertCanManageStation(context.actor, fields.stationId);
    await assertNotInRotation(context, id);
  }

  const durationMinutes = Math.round((durationHours ?? template.durationHours) * 60);
  await updateTemplateRow(context.db, id, { ...fields, durationMinutes });
  if (requiredSkills) await replaceTemplateSkills(context.db, id, requiredSkills);
  return getShiftTemplate(context, id);
}

export async function deleteShiftTemplate(context: MemberContext, id: string): Promise<void> {
  const template = await getShiftTemplate(context, id);
  assertCanManageStation(context.actor, template.stationId);
  await assertNotInRotation(context, id);
  await deleteTemplateRow(context.db, id);
}

import type { DepartmentContext, MemberContext } from '../../context.ts';
import { addWallClockMinutes } from '../../time/zonedTime.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { getShiftTemplate } from '../shiftTemplates/service.ts';
import { getPublishedStatus, scheduleCompletion } from './completionService.ts';
import { insertShift } from './editQueries.ts';
import { getShiftDetail } from './readService.ts';
import type { CustomShift, NewShift, Shift, TemplateShift } from './schemas.ts';
import { resolveShiftRange } from './shiftTimes.ts';
import { saveSlots } from './slotService.ts';

async function applyTemplate(
  context: DepartmentContext,
  { templateId, date, status }: TemplateShift,
): Promise<CustomShift & { templateId: string }> {
  const template = await getShiftTemplate(context, templateId);
  const { stationId, name, type, requiredSkills } = template;
  const start = `${date}T${template.startTime}`;
  const end = addWallClockMinutes(start, Math.round(template.durationHours * 60));
  return { templateId, stationId, name, type, status, start, end, requiredSkills };
}

export async function createShift(context: MemberContext, input: NewShift): Promise<Shift> {
  const { db, actor, department, now } = context;
  const { requiredSkills, ...fields } =
    'templateId' in input ? await applyTemplate(context, input) : input;
  assertCanManageStation(actor, fields.stationId);

  const range = resolveShiftRange(fields, department.timeZone);
  const status = fields.status === 'planned' ? 'planned' : getPublishedStatus(range.end, now);
  const { id } = await insertShift(db, { ...fields, ...range, status });
  await saveSlots(context, { id, slots: [], assignments: [] }, requiredSkills);
  if (status === 'confirmed') await scheduleCompletion(context, range.end);
  return getShiftDetail(context, id);
}

import { randomUUID } from 'node:crypto';
import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { TimeRange } from '../../time/duration.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { getShiftTemplate } from '../shiftTemplates/service.ts';
import { getPublishedStatus, scheduleCompletion } from './completionService.ts';
import { insertShift } from './editQueries.ts';
import { getShiftDetail } from './readService.ts';
import type { CustomShift, NewOnCallBlock, NewShift, Shift, TemplateShift } from './schemas.ts';
import type { ShiftRecord } from './service.ts';
import { getTemplateTimes, resolveSegmentRanges, resolveShiftRange } from './shiftTimes.ts';
import { saveSlots } from './slotService.ts';

type ShiftFields = CustomShift &
  Partial<Pick<ShiftRecord, 'id' | 'blockId' | 'templateId' | 'templateDate'>>;

async function applyTemplate(
  context: DepartmentContext,
  { templateId, date, status }: TemplateShift,
): Promise<ShiftFields> {
  const template = await getShiftTemplate(context, templateId);
  const { stationId, name, type, requiredSkills } = template;
  const times = getTemplateTimes(template, date);
  return {
    ...times,
    templateId,
    templateDate: date,
    stationId,
    name,
    type,
    status,
    requiredSkills,
  };
}

async function addShift(
  context: MemberContext,
  { requiredSkills, ...fields }: ShiftFields,
  range: TimeRange,
): Promise<string> {
  const { db, actor, now } = context;
  assertCanManageStation(actor, fields.stationId);
  const status = fields.status === 'planned' ? 'planned' : getPublishedStatus(range.end, now);
  const { id } = await insertShift(db, { ...fields, ...range, status });
  await saveSlots(context, { id, slots: [], assignments: [] }, requiredSkills);
  if (status === 'confirmed') await scheduleCompletion(context, range.end);
  return id;
}

export async function createShift(context: MemberContext, input: NewShift): Promise<Shift> {
  const fields = 'templateId' in input ? await applyTemplate(context, input) : input;
  const range = resolveShiftRange(fields, context.department.timeZone);
  return getShiftDetail(context, await addShift(context, fields, range));
}

/** Returns the first segment, whose id is also the block's. */
export async function createOnCallBlock(
  context: MemberContext,
  input: NewOnCallBlock,
): Promise<Shift> {
  const blockId = randomUUID();
  for (const [index, range] of resolveSegmentRanges(input, context.department.timeZone).entries()) {
    const id = index === 0 ? blockId : undefined;
    await addShift(context, { ...input, id, blockId, type: 'on_call' }, range);
  }
  return getShiftDetail(context, blockId);
}

import type { Actor, DepartmentContext, MemberContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import { assertCurrentVersion, assertPermitted, requireFound } from '../../http/errors.ts';
import {
  deleteChecklistRow,
  insertChecklist,
  lockChecklistRow,
  selectChecklists,
  updateChecklistRow,
} from './checklistQueries.ts';
import type { Checklist, ChecklistChanges, NewChecklist } from './checklistSchemas.ts';
import { targetTypeSchema, type TargetType } from './schemas.ts';
import { INSPECTION_TARGETS } from './targetRegistry.ts';

function assertCanEditChecklists({ role }: Actor, targetType: TargetType): void {
  assertPermitted(
    INSPECTION_TARGETS[targetType].checklistEditorRoles.includes(role),
    `Role ${role} cannot edit checklists of targetType ${targetType}`,
  );
}

async function lockChecklistForEdit({ db, actor }: MemberContext, id: string): Promise<Checklist> {
  const checklist = requireFound(await lockChecklistRow(db, id), 'checklist', id);
  assertCanEditChecklists(actor, checklist.targetType);
  return checklist;
}

export function listChecklists({ db }: DepartmentContext): Promise<Checklist[]> {
  return selectChecklists(db);
}

export function createChecklist(context: MemberContext, input: NewChecklist): Promise<Checklist> {
  assertCanEditChecklists(context.actor, input.targetType);
  return insertChecklist(context.db, input);
}

export async function updateChecklist(
  context: MemberContext,
  id: string,
  changes: ChecklistChanges,
): Promise<Checklist> {
  const { version } = await lockChecklistForEdit(context, id);
  assertCurrentVersion(version, changes.version);
  return updateChecklistRow(context.db, id, changes);
}

/** Saved inspections hold their own copy of the wording, so no history is lost. */
export async function deleteChecklist(context: MemberContext, id: string): Promise<void> {
  await lockChecklistForEdit(context, id);
  await deleteChecklistRow(context.db, id);
}

export async function createDefaultChecklists(
  { db }: DepartmentContext,
  language: Language,
): Promise<void> {
  for (const targetType of targetTypeSchema.options) {
    for (const { category, name, sections } of INSPECTION_TARGETS[targetType].defaultChecklists) {
      await insertChecklist(db, {
        targetType,
        category,
        name: name[language],
        sections: sections.map(({ title, items }) => ({
          title: title[language],
          items: items.map(({ unit, codeReference, ...label }) => ({
            label: label[language],
            unit,
            codeReference,
          })),
        })),
      });
    }
  }
}

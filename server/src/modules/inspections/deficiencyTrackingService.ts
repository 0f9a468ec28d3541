import type { DepartmentContext } from '../../context.ts';
import { addDays, type CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import {
  deleteWithdrawnDeficiencies,
  selectKnownDeficiencies,
  updateDeficiencyRow,
  upsertDeficiencies,
  type DeficiencyRowChanges,
  type NewDeficiencyRow,
} from './deficiencyQueries.ts';
import type { Deficiency } from './deficiencySchemas.ts';
import type { ChecklistAnswer, Inspection } from './schemas.ts';
import { INSPECTION_TARGETS } from './targetRegistry.ts';

const GENERAL_ITEM_INDEX = -1;

/** A defect as one inspection reports it. `deadline` is set only if the inspector chose one. */
type Report = Pick<
  Deficiency,
  'item' | 'section' | 'description' | 'severity' | 'codeReference' | 'photoKeys'
> & { itemIndex: number; deadline?: CalendarDate };

/** One report per failed item, or a general one when only the result reports a problem. */
function listReports({ result, checklist, notes, photoKeys }: Inspection): Report[] {
  const buildReport = (answer: ChecklistAnswer, itemIndex: number): Report => ({
    itemIndex,
    item: answer.item,
    section: answer.section ?? null,
    description: answer.note ?? '',
    severity: answer.severity ?? (result === 'fail' ? 'major' : 'minor'),
    codeReference: answer.codeReference ?? '',
    photoKeys: answer.photoKeys ?? [],
    deadline: answer.deadline,
  });
  const itemReports = checklist.flatMap((answer, itemIndex) =>
    answer.ok === false ? buildReport(answer, itemIndex) : [],
  );
  if (itemReports.length > 0 || result === 'pass' || result === null) return itemReports;
  return [buildReport({ item: '', ok: false, note: notes, photoKeys }, GENERAL_ITEM_INDEX)];
}

/** A general deficiency has no item, so its description identifies it. */
function isSameDefect(deficiency: Deficiency, report: Report): boolean {
  if (deficiency.item !== report.item) return false;
  if (report.item === '') return deficiency.description === report.description;
  return deficiency.section === null || deficiency.section === report.section;
}

/** Adds what is new in `report`. Merging the same report again changes nothing. */
function mergeReport(
  deficiency: Deficiency,
  report: Report,
  date: CalendarDate,
): DeficiencyRowChanges {
  const { description, photoKeys } = deficiency;
  const lastReportedOn = deficiency.repeatedOn ?? deficiency.foundOn;
  return {
    description: description.includes(report.description)
      ? description
      : `${description}\n${report.description}`.trim(),
    severity: deficiency.severity === 'major' ? 'major' : report.severity,
    codeReference: deficiency.codeReference || report.codeReference,
    photoKeys: [...new Set([...photoKeys, ...report.photoKeys])],
    deadline: report.deadline ?? deficiency.deadline,
    repeatedOn: date > lastReportedOn ? date : lastReportedOn,
  };
}

function buildDeficiencyRow(inspection: Inspection, report: Report): NewDeficiencyRow {
  const { id: inspectionId, targetType, targetId, date } = inspection;
  const { correctionDayCount } = INSPECTION_TARGETS[targetType];
  const defaultDeadline =
    correctionDayCount === undefined ? null : addDays(date, correctionDayCount);
  const deadline = report.deadline ?? defaultDeadline;
  return { ...report, inspectionId, targetType, targetId, deadline };
}

/** Opens a deficiency for each new defect, and merges the others into the one that tracks them. */
export async function trackDeficiencies(
  context: DepartmentContext,
  inspection: Inspection,
): Promise<void> {
  const { db } = context;
  const reports = listReports(inspection);
  const knownDeficiencies =
    reports.length > 0 ? await selectKnownDeficiencies(db, inspection, getToday(context)) : [];

  const newRows: NewDeficiencyRow[] = [];
  for (const report of reports) {
    const known = knownDeficiencies.find(deficiency => isSameDefect(deficiency, report));
    if (known) await updateDeficiencyRow(db, known.id, mergeReport(known, report, inspection.date));
    else newRows.push(buildDeficiencyRow(inspection, report));
  }

  const itemIndexes = newRows.map(row => row.itemIndex);
  await deleteWithdrawnDeficiencies(db, inspection.id, itemIndexes);
  await upsertDeficiencies(db, newRows);
}

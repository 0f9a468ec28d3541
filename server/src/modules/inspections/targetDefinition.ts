import type { MemberContext } from '../../context.ts';
import type { Language, MemberRole } from '../../db/schema.generated.ts';
import type { Inspection, InspectionDetails, InspectionInput } from './schemas.ts';

type Translations = Record<Language, string>;

export interface DefaultChecklist {
  /** Omitted for the checklist of every target that has no more specific one. */
  category?: string;
  name: Translations;
  sections: {
    title: Translations;
    /** A `unit` makes the item take a numeric reading. */
    items: (Translations & { unit?: string; codeReference?: string })[];
  }[];
}

/** What a module provides so that its records can be inspected. */
export interface InspectionTargetDefinition {
  /** The roles that read every inspection of this type. */
  readerRoles: readonly MemberRole[];
  /** The targets whose inspections the actor reads as their holder, whatever their role. */
  listHeldTargetIds?(context: MemberContext): Promise<string[]>;
  checklistEditorRoles: readonly MemberRole[];
  defaultChecklists: DefaultChecklist[];
  /** Sets the deadline of a deficiency whose inspector gave none. */
  correctionDayCount?: number;
  /** True when nothing could be inspected. Such an inspection has no result and no checklist. */
  skipsChecklist?(details: InspectionDetails): boolean;
  /** Locks the target's row. Throws if it is unknown or the actor may not inspect it. */
  authorizeInspection(
    context: MemberContext,
    input: InspectionInput,
  ): Promise<{ targetName: string; holderId?: string | null }>;
  /** Throws unless the actor may resolve the target's deficiencies and edit others' inspections. */
  authorizeDeficiencyChange(context: MemberContext, targetId: string): Promise<void>;
  /** Updates the target and alerts. Inspections arrive in any order, and again when edited. */
  applyInspection(context: MemberContext, inspection: Inspection): Promise<void>;
}

/** A failure counts however late it is synced, unless the target has since returned to service. */
export function isFailureInEffect(
  { result, inspectedAt }: Inspection,
  returnedToServiceAt: Date | null,
): boolean {
  return result === 'fail' && (returnedToServiceAt === null || returnedToServiceAt <= inspectedAt);
}

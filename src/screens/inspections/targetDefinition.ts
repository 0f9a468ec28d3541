import type { ReactNode } from 'react';
import type { z } from 'zod';
import type { IconName } from '../../components/common/Icon';
import type { QueryState } from '../../components/QueryView';
import type { AppNavigation } from '../../navigation/hooks';
import type { InspectionDetails } from '../../services/inspections';
import type { Role } from '../../services/members';
import type { Option } from '../../utils/options';

/** The form values of a target type's own fields, which are named `details.<key>`. */
export type DetailValues = Record<string, string>;

/** What the form needs to know about the record being inspected. */
export interface InspectionTarget {
  name: string;
  canInspect: boolean;
  canResolveDeficiencies: boolean;
  initialDetails: DetailValues;
  /** Converts the DetailValues to the request's `details`. */
  detailsSchema: z.ZodType<InspectionDetails>;
  /** Shown above the checklist. */
  detailFields?: ReactNode;
  /** Shown under each major defect, or else under a failure that the inspector chose. */
  failureFields?: ReactNode;
  /** When set, each deficiency takes a code reference, and a deadline this many days away. */
  correctionDayCount?: number;
  /** In order of preference. A checklist without a category is the fallback. */
  getChecklistCategories(details: DetailValues): string[];
  /** What saving a failure will do, as one sentence. */
  describeFailure(details: DetailValues): string;
  /** Replaces these details when a failure is saved with unanswered items. */
  unfinishedDetails?: InspectionDetails;
  /** True when nothing could be inspected. */
  skipsChecklist?(details: DetailValues): boolean;
}

/** What an area provides so that its records can be inspected. */
export interface InspectionTargetDefinition {
  checklistEditorRoles: readonly Role[];
  /** Must give data offline for the form to open offline. */
  useTarget(id: string): QueryState<InspectionTarget>;
  openTarget(navigation: AppNavigation, id: string): void;
  listChecklistCategories(): Option[];
  describeDetails(details: InspectionDetails): { icon: IconName; label: string; value: string }[];
}

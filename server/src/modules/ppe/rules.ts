import type { PpeEventType, PpeStatus, PpeType } from '../../db/schema.generated.ts';
import { ApiError } from '../../http/errors.ts';
import { addDays, addMonths, type CalendarDate } from '../../time/calendarDate.ts';
import { getDueStatus } from '../../time/dueStatus.ts';
import { ppeTypeSchema, type PpeDueStatus, type PpeItem } from './schemas.ts';

const SERVICE_LIFE_MONTH_COUNT = 120;
/** Leaves time to order a replacement. */
const RETIREMENT_WARNING_DAY_COUNT = 180;
export const CARE_WARNING_DAY_COUNT = 30;

export const EVENT_TYPES_BY_STATUS: Record<PpeStatus, PpeEventType> = {
  in_service: 'repaired',
  repair: 'sent_to_repair',
  retired: 'retired',
};

export type StoredPpeItem = Omit<
  PpeItem,
  'inspectionStatus' | 'cleaningStatus' | 'retirementStatus'
>;
type ServiceDates = Pick<PpeItem, 'manufactureDate' | 'retirementDate'>;

export function getLatestRetirementDate(manufactureDate: CalendarDate): CalendarDate {
  return addMonths(manufactureDate, SERVICE_LIFE_MONTH_COUNT);
}

/** `labelDate` is the manufacture date, or its month alone. */
export function resolveServiceDates(
  labelDate: string,
  requestedRetirementDate: CalendarDate | null | undefined,
  today: CalendarDate,
): ServiceDates {
  const manufactureDate = labelDate.length === 'YYYY-MM'.length ? `${labelDate}-01` : labelDate;
  const latestDate = getLatestRetirementDate(manufactureDate);
  const retirementDate = requestedRetirementDate ?? latestDate;
  if (manufactureDate > today) {
    throw new ApiError(
      400,
      'ppe_manufactured_in_future',
      `manufactureDate ${manufactureDate} is after ${today}`,
    );
  }
  if (retirementDate > latestDate) {
    throw new ApiError(
      400,
      'ppe_retirement_too_late',
      `retirementDate ${retirementDate} is after ${latestDate}`,
      { latestDate },
    );
  }
  if (retirementDate < manufactureDate) {
    throw new ApiError(
      400,
      'ppe_retirement_too_early',
      `retirementDate ${retirementDate} is before ${manufactureDate}`,
    );
  }
  return { manufactureDate, retirementDate };
}

export function assertPlausibleDate(
  date: CalendarDate,
  manufactureDate: CalendarDate,
  today: CalendarDate,
): void {
  if (date < manufactureDate || date > today) {
    throw new ApiError(
      400,
      'ppe_date_out_of_range',
      `date ${date} is not between ${manufactureDate} and ${today}`,
    );
  }
}

function getPpeDueStatus(
  dueDate: CalendarDate | null,
  today: CalendarDate,
  warningDayCount: number,
): PpeDueStatus {
  const status = getDueStatus(dueDate, today, warningDayCount);
  return status === 'unscheduled' ? 'current' : status;
}

/** An item is usable on its retirement date, and retired from the next day. */
export function computeStatuses(item: StoredPpeItem, today: CalendarDate): PpeItem {
  const noCareDue = { inspectionStatus: 'current', cleaningStatus: 'current' } as const;
  if (item.status === 'retired') return { ...item, ...noCareDue, retirementStatus: 'current' };

  const retirementStatus = getPpeDueStatus(
    item.retirementDate,
    today,
    RETIREMENT_WARNING_DAY_COUNT,
  );
  if (retirementStatus === 'overdue') {
    const statusSince = addDays(item.retirementDate, 1);
    return { ...item, ...noCareDue, retirementStatus, status: 'retired', statusSince };
  }
  return {
    retirementStatus,
    inspectionStatus: getPpeDueStatus(item.nextAdvancedInspection, today, CARE_WARNING_DAY_COUNT),
    cleaningStatus: getPpeDueStatus(item.nextCleaning, today, CARE_WARNING_DAY_COUNT),
    ...item,
  };
}

export function listMissingTypes(items: PpeItem[]): PpeType[] {
  return ppeTypeSchema.options.filter(
    type => !items.some(item => item.type === type && item.status !== 'retired'),
  );
}

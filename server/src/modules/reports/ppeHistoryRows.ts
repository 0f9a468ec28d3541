import type { PpeEvent } from '../ppe/eventSchemas.ts';
import type { PpeInspection } from './ppeQueries.ts';
import type { Translate } from './request.ts';
import type { ReportRow } from './schemas.ts';

function describeEventDetail(
  { condition, cleaningReason, disposalMethod }: PpeEvent,
  translate: Translate,
): string | null {
  const detail = condition ?? cleaningReason ?? disposalMethod;
  const labels = {
    new: translate('Neuf', 'New'),
    good: translate('Bon état', 'Good condition'),
    worn: translate('Usé', 'Worn'),
    scheduled: translate('Périodique', 'Scheduled'),
    exposure: translate('Après une exposition', 'After an exposure'),
    destroyed: translate('Destruction', 'Destroyed'),
    training: translate('Formation sans feu réel', 'Training without live fire'),
    returned_to_manufacturer: translate('Retour au fabricant', 'Returned to the manufacturer'),
  };
  return detail && labels[detail];
}

export function buildEventRow(event: PpeEvent, translate: Translate): ReportRow {
  const labels = {
    issued: translate('Attribution', 'Issued'),
    returned: translate('Retour en réserve', 'Returned'),
    cleaned: translate('Nettoyage avancé', 'Advanced cleaning'),
    sent_to_repair: translate('Envoi en réparation', 'Sent for repair'),
    repaired: translate('Réparation', 'Repaired'),
    retired: translate('Retrait', 'Retired'),
    disposed: translate('Élimination', 'Disposed of'),
  };
  const details = [event.memberName, describeEventDetail(event, translate), event.notes];
  return {
    id: event.id,
    path: `/ppe/${event.itemId}`,
    event: labels[event.type],
    date: event.date,
    result: null,
    details: details.filter(Boolean).join(' · ') || null,
    performedBy: event.performedBy || null,
    cost: event.cost,
  };
}

export function buildInspectionRow(inspection: PpeInspection, translate: Translate): ReportRow {
  return {
    id: inspection.id,
    path: `/inspections/${inspection.id}`,
    event: inspection.isAdvanced
      ? translate('Inspection avancée', 'Advanced inspection')
      : translate('Inspection de routine', 'Routine inspection'),
    date: inspection.date,
    result: inspection.result,
    details: inspection.notes || null,
    performedBy: inspection.inspectorName,
    cost: null,
  };
}

import { getPlatform } from '../../../platform';
import { getOwnerKey } from '../../../services/offline/owner';
import type { InspectionFormValues } from './formValues';

function getDraftKey(targetId: string): string {
  return `inspectionDraft|${getOwnerKey()}|${targetId}`;
}

export async function readDraft(targetId: string): Promise<InspectionFormValues | null> {
  const json = await getPlatform().keyValueStorage.getItem(getDraftKey(targetId));
  return json === null ? null : (JSON.parse(json) as InspectionFormValues);
}

export function writeDraft(targetId: string, values: InspectionFormValues): Promise<void> {
  return getPlatform().keyValueStorage.setItem(getDraftKey(targetId), JSON.stringify(values));
}

export function deleteDraft(targetId: string): Promise<void> {
  return getPlatform().keyValueStorage.removeItem(getDraftKey(targetId));
}

import { assetAlertKinds } from '../assets/alertKinds.ts';
import { deadlineAlertKinds } from '../availabilityDeadlines/alertKinds.ts';
import { certificationAlertKinds } from '../certifications/alertKinds.ts';
import { leaveAlertKinds } from '../leaves/alertKinds.ts';
import { planningAlertKinds } from '../planning/alertKinds.ts';
import { ppeAlertKinds } from '../ppe/alertKinds.ts';
import { replacementAlertKinds } from '../replacements/alertKinds.ts';
import { shiftAlertKinds } from '../shifts/alertKinds.ts';
import { swapAlertKinds } from '../swaps/alertKinds.ts';
import { waterPointAlertKinds } from '../waterPoints/alertKinds.ts';
import type { AlertKind } from './alertKind.ts';

export const alertKinds: AlertKind[] = [
  ...assetAlertKinds,
  ...certificationAlertKinds,
  ...deadlineAlertKinds,
  ...leaveAlertKinds,
  ...planningAlertKinds,
  ...ppeAlertKinds,
  ...replacementAlertKinds,
  ...shiftAlertKinds,
  ...swapAlertKinds,
  ...waterPointAlertKinds,
];

export function getAlertKind(name: string): AlertKind {
  const kind = alertKinds.find(candidate => candidate.name === name);
  if (!kind) throw new Error(`Alert kind "${name}" is not registered`);
  return kind;
}

import type { AlertKind } from '../alerts/alertKind.ts';

export const shiftAlertKinds: AlertKind[] = [];

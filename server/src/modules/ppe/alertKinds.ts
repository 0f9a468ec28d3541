import type { AlertKind } from '../alerts/alertKind.ts';

export const ppeAlertKinds: AlertKind[] = [];

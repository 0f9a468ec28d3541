import type { AlertKind } from '../alerts/alertKind.ts';

export const buildingAlertKinds: AlertKind[] = [];

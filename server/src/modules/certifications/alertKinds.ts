import type { AlertKind } from '../alerts/alertKind.ts';

export const certificationAlertKinds: AlertKind[] = [];

import type { Language } from '../../db/schema.generated.ts';
import type { Building } from './schemas.ts';

export const RISK_LEVEL_NAMES: Record<Building['riskLevel'], Record<Language, string>> = {
  low: { fr: 'Risque faible', en: 'Low risk' },
  medium: { fr: 'Risque moyen', en: 'Medium risk' },
  high: { fr: 'Risque élevé', en: 'High risk' },
  very_high: { fr: 'Risque très élevé', en: 'Very high risk' },
};

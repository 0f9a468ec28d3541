import type { replacements as french } from '../fr/replacements';

export const replacements: typeof french = {
  recentHours: '{{hours}} in the last 30 days',
  exclusionReasons: {
    inactive: 'Inactive member',
    other_station: 'Other station',
    missing_skill: 'Missing skill',
    expired_certification: 'Expired certification',
    unavailable: 'Not available',
    overlap: 'Already on duty',
    weekly_limit: 'Would exceed the weekly maximum',
  },
};

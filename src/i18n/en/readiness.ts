import type { readiness as french } from '../fr/readiness';

export const readiness: typeof french = {
  subtitle: 'Next 14 days',
  now: 'Right now',
  shiftDate: '{{date}} shift',
  ppeItems: '{{total}}\u00a0items',
  issues: {
    vehicle: 'Out of service',
    skill: 'Missing: {{names}}',
    certification: 'To renew: {{names}}',
    ppe: 'Non-compliant PPE: {{names}}',
    leave: 'On leave, not replaced',
  },
  figures: {
    vehicles: { label: 'Vehicles', detail: 'out of service' },
    staffing: { label: 'Staffing gaps', detail: 'to fill' },
    certifications: { label: 'Certifications', detail: 'to renew' },
    ppe: { label: 'PPE sets', detail: 'to check' },
  },
  readyTitle: 'Nothing to report',
  readyMessage: 'No vehicle is out of service, and nothing is missing from the published shifts.',
};

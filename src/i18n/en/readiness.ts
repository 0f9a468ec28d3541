import type { readiness as french } from '../fr/readiness';

export const readiness: typeof french = {
  subtitle: '{{stationName}} · next 14 days',
  now: 'Right now',
  firstShift: 'shift on {{date}}',
  issues: {
    vehicle: 'Out of service',
    skill: 'Missing: {{names}}',
    certification: 'To renew: {{names}}',
    ppe: 'Non-compliant PPE: {{names}}',
    leave: 'On leave, not replaced',
  },
  figures: {
    vehicles: 'Vehicles out of service',
    staffing: 'Staffing gaps',
    certifications: 'Certifications to renew',
    ppe: 'Members without compliant PPE',
  },
  readyTitle: 'Nothing to report',
  readyMessage: 'No vehicle is out of service, and nothing is missing from the published shifts.',
};

import type { dashboard as french } from '../fr/dashboard';

export const dashboard: typeof french = {
  greeting: 'Hello, {{name}}',
  customize: 'Customize home',
  seeAllWithCount: 'See all ({{totalCount}})',
  widgets: {
    upcomingShifts: 'My upcoming shifts',
    openReplacements: 'Open replacements',
    readiness: 'Station readiness',
    dueMaintenance: 'Maintenance due',
    expiringCertifications: 'Certifications to renew',
    hoursThisMonth: 'My hours this month',
    compliance: 'Compliance',
    dueBuildings: 'Buildings to inspect',
    buildingDeficiencies: 'Deficiencies to correct',
    unusableWaterPoints: 'Water points to watch',
  },
  empty: {
    upcomingShifts: 'No upcoming shifts.',
    openReplacements: 'No open replacements.',
    readiness: 'Nothing to report within 14 days.',
    dueMaintenance: 'No maintenance due within 14 days.',
    expiringCertifications: 'No certification expires within 60 days.',
    dueBuildings: 'No buildings to inspect.',
    buildingDeficiencies: 'No deficiencies to correct.',
    unusableWaterPoints: 'No water point is restricted or out of service.',
  },
  setup: {
    title: 'First steps',
    progress: '{{doneCount}} of {{stepCount}}',
    done: 'Done',
    hasMembers: { title: 'Invite your team', description: 'Rank, station and skills' },
    hasTemplate: { title: 'Create a shift template', description: 'Times and positions to fill' },
    hasShift: { title: 'Schedule a first shift', description: 'Then assign your members' },
  },
};

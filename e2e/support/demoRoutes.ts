import { createRequire } from 'node:module';

// Playwright compiles the app's files to CommonJS.
const { routes } = createRequire(import.meta.url)('../../src/navigation/routes/index.ts');

/** Matches `:name`, with or without a pattern in parentheses. */
const PATH_PARAMETER = /:(\w+)(\([^)]*\))?/g;

/** Replaces a route's own path, or adds another view of the route. */
const ADMIN_PATHS = {
  CalendarWeek: 'calendar?view=week',
  EditHours: 'shifts/:workedShiftId/hours/:assignmentId',
  TrainingRenewals: 'training?tab=renewals',
  TrainingSessions: 'training?tab=sessions',
  TrainingCourses: 'training?tab=courses',
  PreventionWaterPoints: 'prevention?tab=water-points',
  PreventionPlans: 'prevention?tab=plans',
  NotFound: 'unknown-page',
};

/** The routes that show a firefighter something other than what an administrator sees. */
const FIREFIGHTER_ROUTE_NAMES = [
  'Home',
  'Calendar',
  'Shift',
  'Replacements',
  'Replacement',
  'Swap',
  'Availability',
  'Training',
  'Ppe',
  'Administration',
];

const FIREFIGHTER_ONLY_ROUTE_NAMES = ['NewSwap'];

const pathsByName = {
  ...Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path])),
  ...ADMIN_PATHS,
};

const destinationPaths = Object.values(routes)
  .filter(route => route.destination)
  .map(route => route.path);

/** Every route of the app. It is built from the route table, so a new route is included at once. */
export const DEMO_ROUTES = [
  ...Object.entries(pathsByName)
    .filter(([name]) => !FIREFIGHTER_ONLY_ROUTE_NAMES.includes(name))
    .map(([name, path]) => ({ name, path, role: 'admin' })),
  ...[...FIREFIGHTER_ROUTE_NAMES, ...FIREFIGHTER_ONLY_ROUTE_NAMES].map(name => ({
    name,
    path: routes[name].path,
    role: 'firefighter',
  })),
].map(route => ({ ...route, isDestination: destinationPaths.includes(route.path.split('?')[0]) }));

export function listParameterNames(path) {
  return [...path.matchAll(PATH_PARAMETER)].map(([, name]) => name);
}

export function resolvePath(path, parameters) {
  const missingName = listParameterNames(path).find(name => !(name in parameters));
  if (missingName) throw new Error(`PARAMETER_QUERIES has no "${missingName}" for path "${path}"`);
  return `/${path.replace(PATH_PARAMETER, (_match, name) => parameters[name])}`;
}

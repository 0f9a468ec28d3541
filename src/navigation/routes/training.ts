import type { RouteTable } from '../routeDefinition';

export type TrainingRouteParams = Record<never, never>;

export const trainingRoutes: RouteTable<TrainingRouteParams> = {};

import { alertsQuery } from '../alerts';
import { prefetchPagedQuery } from './prefetch';

export async function prefetchAlerts(): Promise<void> {
  await prefetchPagedQuery(alertsQuery);
}

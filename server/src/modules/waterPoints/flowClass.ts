import type { WaterPoint } from './schemas.ts';

/** The NFPA 291 class. An unknown flow has none. */
export function getFlowClass(flowLpm: number | null): WaterPoint['flowClass'] {
  if (flowLpm === null) return null;
  if (flowLpm >= 5700) return 'AA';
  if (flowLpm >= 3800) return 'A';
  return flowLpm >= 1900 ? 'B' : 'C';
}

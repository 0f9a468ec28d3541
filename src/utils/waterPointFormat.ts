import { i18n } from '../i18n';
import type { WaterPoint } from '../services/waterPoints';
import { formatNumber } from './numberFormat';

/** `Borne sèche BS-04`. A name that already starts with the kind is not prefixed. */
export function formatWaterPointName({
  kind,
  number,
}: Pick<WaterPoint, 'kind' | 'number'>): string {
  const kindLabel = i18n.t(`waterPoints.kinds.${kind}`);
  return number.startsWith(kindLabel) ? number : `${kindLabel} ${number}`.trim();
}

export function formatFlow(flowLpm: number | null): string {
  return flowLpm === null
    ? i18n.t('waterPoints.unknownFlow')
    : `${formatNumber(flowLpm)}\u00a0L/min`;
}

export function formatVolume(litres: number): string {
  return `${formatNumber(litres)}\u00a0L`;
}

/** The flow or, for a reserve that has none, the volume. */
export function formatCapacity({
  flowLpm,
  volumeLitres,
}: Pick<WaterPoint, 'flowLpm' | 'volumeLitres'>): string {
  return flowLpm === null && volumeLitres !== null
    ? formatVolume(volumeLitres)
    : formatFlow(flowLpm);
}

/** `350 m`, `1,2 km` */
export function formatDistance(metres: number): string {
  return metres < 1000
    ? `${metres}\u00a0m`
    : `${formatNumber(Math.round(metres / 100) / 10)}\u00a0km`;
}

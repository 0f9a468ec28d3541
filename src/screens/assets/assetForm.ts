import { z } from 'zod';
import { ASSET_CATEGORIES, ASSET_KINDS } from '../../constants/assets';
import { i18n } from '../../i18n';
import type { Asset } from '../../services/assets';
import type { CalendarDate } from '../../utils/calendarDate';
import {
  allowEmptyField,
  createNumberField,
  dateField,
  nameField,
  notesField,
} from '../../utils/validation';

export const odometerField = allowEmptyField(createNumberField(z.int().min(0).max(9_999_999)));
export const intervalField = createNumberField(z.int().min(1).max(7305));

export function createMaintenanceDateField(today: CalendarDate): z.ZodType<CalendarDate, string> {
  return dateField.refine(
    date => date <= today,
    i18n.t('assets.errors.maintenance_date_in_future'),
  );
}

export const assetFormSchema = z.object({
  name: nameField,
  kind: z.enum(ASSET_KINDS),
  category: allowEmptyField(z.enum(ASSET_CATEGORIES)),
  serial: z.string().trim().max(80),
  model: z.string().trim().max(120),
  modelYear: allowEmptyField(createNumberField(z.int().min(1900).max(2099))),
  notes: notesField,
  photoKey: z.array(z.string()).transform(keys => keys[0] ?? null),
});

export type AssetFormValues = z.input<typeof assetFormSchema>;

export function toAssetFormValues(asset: Partial<Asset>): AssetFormValues {
  return {
    name: asset.name ?? '',
    kind: asset.kind ?? 'vehicle',
    category: asset.category ?? '',
    serial: asset.serial ?? '',
    model: asset.model ?? '',
    modelYear: asset.modelYear?.toString() ?? '',
    notes: asset.notes ?? '',
    photoKey: asset.photoKey ? [asset.photoKey] : [],
  };
}

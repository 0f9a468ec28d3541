import { nameField } from '../../utils/validation';
import { getDurationHours, shiftFieldsSchema } from '../shifts/shiftForm';

export const templateFormSchema = shiftFieldsSchema
  .extend({ name: nameField })
  .transform(({ endTime, ...fields }) => ({
    ...fields,
    durationHours: getDurationHours({ startTime: fields.startTime, endTime }),
  }));

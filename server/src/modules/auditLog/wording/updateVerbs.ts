import type { Label } from './wording.ts';

/** By `column=value`, the verb of an update that sets that value. It replaces the general one. */
export const UPDATE_VERBS: Record<string, Label> = {
  'active=false': ['a désactivé', 'deactivated'],
  'active=true': ['a réactivé', 'reactivated'],
  'anonymized=true': ['a anonymisé', 'anonymized'],
  'archived=false': ['a désarchivé', 'unarchived'],
  'archived=true': ['a archivé', 'archived'],
  'status=cancelled': ['a annulé', 'cancelled'],
};

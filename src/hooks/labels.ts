import { useMutation } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { isTemporaryError } from '../services/apiError';
import { findLabels, type Label } from '../services/labels';
import type { Member } from '../services/members';
import { FORM_MUTATION, queryClient } from '../services/queryClient';
import { normalizeSerial } from '../utils/labelCode';
import { createStoredAssetsQuery } from './assets';
import { createStoredPpeItemsQuery } from './ppe';
import type { Mutation } from './queryTypes';
import { useMembership } from './useMembership';

async function listStoredLabels(member: Member): Promise<Label[]> {
  const assets = await queryClient.ensureQueryData(createStoredAssetsQuery(member));
  const ppeItems = await queryClient.ensureQueryData(createStoredPpeItemsQuery(member));
  return [
    ...assets.map(({ id, name, serial }): Label => ({
      id,
      name,
      serial,
      targetType: 'asset',
      holderName: null,
      path: `/assets/${id}`,
    })),
    ...ppeItems.map(({ id, type, serial, memberName }): Label => ({
      id,
      name: i18n.t(`ppe.types.${type}`),
      serial,
      targetType: 'ppe',
      holderName: memberName,
      path: `/ppe/${id}`,
    })),
  ];
}

/** Searches the records stored on the device while the server is unreachable. */
export function useLabelLookup(): Mutation<string, Label[]> {
  const { member } = useMembership();
  return useMutation({
    meta: FORM_MUTATION,
    mutationFn: async code => {
      try {
        return await findLabels(code);
      } catch (error) {
        const storedLabels = isTemporaryError(error) ? await listStoredLabels(member) : [];
        const matches = storedLabels.filter(
          ({ serial }) => serial !== '' && normalizeSerial(serial) === normalizeSerial(code),
        );
        if (matches.length === 0) throw error;
        return matches;
      }
    },
  });
}

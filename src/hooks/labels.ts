import { useMutation } from '@tanstack/react-query';
import { isTemporaryError } from '../services/apiError';
import { findLabels, type Label } from '../services/labels';
import { FORM_MUTATION, queryClient } from '../services/queryClient';
import { normalizeSerial } from '../utils/labelCode';
import { createStationAssetsQuery } from './assets';
import type { Mutation } from './queryTypes';
import { useMembership } from './useMembership';

async function findStoredLabels(code: string, stationIds: string[]): Promise<Label[]> {
  const assets = await queryClient.ensureQueryData(createStationAssetsQuery(stationIds));
  return assets
    .filter(({ serial }) => serial !== '' && normalizeSerial(serial) === normalizeSerial(code))
    .map(({ id, name, serial }) => ({
      id,
      name,
      serial,
      targetType: 'asset',
      holderName: null,
      path: `/assets/${id}`,
    }));
}

/** Searches the assets stored on the device while the server is unreachable. */
export function useLabelLookup(): Mutation<string, Label[]> {
  const { stationIds } = useMembership().member;
  return useMutation({
    meta: FORM_MUTATION,
    mutationFn: async code => {
      try {
        return await findLabels(code);
      } catch (error) {
        const storedLabels = isTemporaryError(error)
          ? await findStoredLabels(code, stationIds)
          : [];
        if (storedLabels.length === 0) throw error;
        return storedLabels;
      }
    },
  });
}

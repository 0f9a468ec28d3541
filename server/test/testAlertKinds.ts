import { z } from 'zod';
import { defineAlertKind } from '../src/modules/alerts/alertKind.ts';
import { alertKinds } from '../src/modules/alerts/kindRegistry.ts';

function defineTestKind(name, category) {
  return defineAlertKind({
    name,
    category,
    parametersSchema: z.object({ stationName: z.string() }),
    getPath: refId => `/records/${refId}`,
    text: {
      fr: ({ stationName }) => ({ title: 'Titre', body: stationName }),
      en: ({ stationName }) => ({ title: 'Title', body: stationName }),
    },
  });
}

export const TEST_ALERT_KINDS = {
  test_offer: defineTestKind('test_offer', 'offers'),
  test_notice: defineTestKind('test_notice', 'equipment'),
};

alertKinds.push(...Object.values(TEST_ALERT_KINDS));
